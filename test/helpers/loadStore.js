import {createStore} from '../../mobile/src/store/createStore.js';
import {
  selectIsStoreLoaded,
  selectStorageStatus,
} from '../../mobile/src/store/persistence/storageStatusSlice.js';

/** Creates the store and resolves to it once its first read has succeeded or failed. */
export function loadStore(services) {
  const store = createStore(services);
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      const state = store.getState();
      if (
        selectIsStoreLoaded(state) ||
        selectStorageStatus(state).hasReadFailed
      ) {
        unsubscribe();
        resolve(store);
      }
    });
  });
}
