import {AppError} from '../common/index.js';

const MAX_BLOCKING_DURATION_MS = 50;

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('canceled', 'The operation was aborted by its signal');
  }
}

/**
 * Returns a function for a long loop to await on each iteration. It throws once
 * `signal` is aborted. File I/O on the phone is synchronous, so it also yields
 * to the event loop at intervals, or a press on Cancel would never be handled.
 */
export function createCancellationCheck(signal) {
  let lastYieldTime = Date.now();
  return async function checkCancellation() {
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_DURATION_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    throwIfAborted(signal);
  };
}
