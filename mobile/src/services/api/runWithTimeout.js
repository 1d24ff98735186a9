import {AppError} from '@sokuten/core';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Runs `operation({signal, restartTimeout})`. Aborts it and rejects with
 * `requestTimeout` after 10 s, or with `canceled` when `callerSignal` aborts.
 * A transfer calls `restartTimeout` whenever it makes progress.
 */
export async function runWithTimeout(operation, callerSignal) {
  const controller = new AbortController();
  let timer;
  let isSettled = false;
  let rejectInterruption;
  const interruption = new Promise((resolve, reject) => {
    rejectInterruption = reject;
  });

  function interruptOperation(code, message) {
    rejectInterruption(new AppError(code, message));
    controller.abort();
  }

  function cancelOperation() {
    interruptOperation('canceled', 'The caller aborted the request');
  }

  function restartTimeout(timeoutMs = REQUEST_TIMEOUT_MS) {
    clearTimeout(timer);
    if (!isSettled) {
      timer = setTimeout(() => {
        interruptOperation('requestTimeout', `No progress in ${timeoutMs} ms`);
      }, timeoutMs);
    }
  }

  if (callerSignal?.aborted) {
    cancelOperation();
    return interruption;
  }

  callerSignal?.addEventListener('abort', cancelOperation);
  restartTimeout();
  try {
    return await Promise.race([
      interruption,
      operation({signal: controller.signal, restartTimeout}),
    ]);
  } finally {
    isSettled = true;
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', cancelOperation);
  }
}
