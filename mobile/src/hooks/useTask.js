import {useEffect, useRef, useState} from 'react';

import {useErrorHandler} from './useErrorHandler.js';

const IDLE_STATUS = {isRunning: false, progress: null, error: null};
const PROGRESS_INTERVAL_MS = 100;

/**
 * Runs one asynchronous job at a time.
 *
 * `run(job)` calls `job({signal, onProgress})` and resolves to its result, or to
 * undefined after a failure, a cancellation or a call while another job runs.
 * A failure shows a toast, or with `hasInlineError` only sets `error` and
 * `errorText`. `cancel()` and unmounting abort `signal`.
 */
export function useTask({hasInlineError = false} = {}) {
  const {getErrorText, reportError, showError} = useErrorHandler();
  const [status, setStatus] = useState(IDLE_STATUS);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(job) {
    if (controllerRef.current) {
      return undefined;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    let lastProgressTime = -Infinity;
    let lastStage;

    function onProgress(progress) {
      const isDue =
        progress.stage !== lastStage ||
        performance.now() - lastProgressTime >= PROGRESS_INTERVAL_MS;
      if (isDue && controllerRef.current === controller) {
        lastProgressTime = performance.now();
        lastStage = progress.stage;
        setStatus({...IDLE_STATUS, isRunning: true, progress});
      }
    }

    setStatus({...IDLE_STATUS, isRunning: true});
    let failure = null;
    try {
      return await job({signal: controller.signal, onProgress});
    } catch (error) {
      if (!controller.signal.aborted) {
        failure = error;
        const handleError = hasInlineError ? reportError : showError;
        handleError(error);
      }
      return undefined;
    } finally {
      controllerRef.current = null;
      setStatus({...IDLE_STATUS, error: failure});
    }
  }

  return {
    ...status,
    errorText: status.error && getErrorText(status.error),
    run,
    cancel: () => controllerRef.current?.abort(),
    clearError: () => setStatus(current => ({...current, error: null})),
  };
}
