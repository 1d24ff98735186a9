import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore, REHYDRATE} from 'redux-persist';

import {createStorageEngine} from './persistence/createStorageEngine.js';
import {
  storageReadFailed,
  storageWriteSettled,
} from './persistence/storageStatusSlice.js';
import {
  PERSIST_KEY,
  STORE_VERSION,
  TRANSIENT_SLICE_NAMES,
} from './persistence/storedValues.js';
import {withStorageLimits} from './persistence/withStorageLimits.js';
import {createRecoveryFileQueue} from './recovery/createRecoveryFileQueue.js';
import {rootReducer} from './rootReducer.js';

/** Drops a failed REHYDRATE, after which redux-persist would write the initial state over the stored one. */
function createReadFailureMiddleware(crashReporter) {
  return () => next => action => {
    if (action.type === REHYDRATE && action.err) {
      crashReporter.recordError(action.err);
      return next(storageReadFailed(action.err.code));
    }
    return next(action);
  };
}

/** Creates the store and starts loading it. Thunks receive `services` and `persistence` as their extra argument. */
export function createStore(services) {
  const engine = createStorageEngine({
    keyValueStorage: services.keyValueStorage,
    onWriteSettled(error) {
      if (error) {
        services.crashReporter.recordError(error);
      }
      store.dispatch(storageWriteSettled({hasFailed: error !== null}));
    },
  });

  const persistConfig = {
    key: PERSIST_KEY,
    version: STORE_VERSION,
    storage: engine,
    blacklist: TRANSIENT_SLICE_NAMES,
    // The engine serializes each item on its own.
    serialize: false,
    deserialize: false,
    // A timeout would treat a slow read as a failed one.
    timeout: 0,
  };

  const persistence = {
    async flush() {
      await persistor.flush();
      await engine.flush();
    },
    getReadableState: engine.getWrittenState,
    recoveryFileQueue: createRecoveryFileQueue(services.fileSystem),
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, withStorageLimits(rootReducer)),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, persistence}},
        // Both development checks walk the whole state on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createReadFailureMiddleware(services.crashReporter)),
  });
  const persistor = persistStore(store);

  return store;
}
