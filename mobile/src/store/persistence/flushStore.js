/** Resolves once the state is stored. Rejects with the code `storageWriteFailed` otherwise. */
export function flushStore() {
  return (dispatch, getState, {persistence}) => persistence.flush();
}
