import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

/** The screen stays on while any `tag` is active. */
export function createKeepAwake() {
  // Android rejects both calls without a current activity, when there is no screen to keep on.
  return {
    activate: tag => activateKeepAwakeAsync(tag).catch(() => {}),
    deactivate: tag => deactivateKeepAwake(tag).catch(() => {}),
  };
}
