import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useAppStateChange} from '../../hooks/useAppStateChange.js';
import {useErrorHandler} from '../../hooks/useErrorHandler.js';
import {useServices} from '../../hooks/useServices.js';
import {flushStore} from '../../store/persistence/flushStore.js';
import {updateRecoveryFiles} from '../../store/recovery/recoveryThunks.js';

// Android mounts the app again, with the same store, when it recreates the activity.
const launchedStores = new WeakSet();

/** Deletes the last run's temporary files at launch, and stores everything when the app leaves the foreground. */
export function useStorageLifecycle() {
  const store = useStore();
  const {crashReporter, fileSystem} = useServices();
  const {reportError} = useErrorHandler();

  // Not deleted after sharing, because the receiving app may still be reading them.
  useEffect(() => {
    if (launchedStores.has(store)) {
      return;
    }
    launchedStores.add(store);
    fileSystem
      .deleteTemporaryFiles()
      .catch(error => crashReporter.recordError(error));
  }, [crashReporter, fileSystem, store]);

  useAppStateChange(async appState => {
    if (appState === 'active') {
      return;
    }
    // Lets the keypad's listener commit its draft first. Timers do not run in the background on Android.
    await Promise.resolve();
    await store.dispatch(flushStore()).catch(reportError);
    if (appState === 'background') {
      await store.dispatch(
        updateRecoveryFiles(Object.keys(store.getState().projects)),
      );
    }
  });
}
