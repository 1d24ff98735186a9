import {createNavigationContainerRef} from '@react-navigation/native';
import {act, render, userEvent} from '@testing-library/react-native';

import {App} from '../../mobile/src/App.js';
import {settingsChanged} from '../../mobile/src/store/settings/settingsSlice.js';
import {createTestStore} from './createTestStore.js';

/** Runs the timers of the next `durationMs` and the promises that they settle. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on fake services and fake timers, past the welcome
 * screen. `route` is `[name, params]`. The other options are createTestStore's.
 */
export async function renderApp({
  route,
  settings,
  actions = [],
  ...storeOptions
} = {}) {
  jest.useFakeTimers({
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
    now: Date.now(),
  });
  const {services, store} = await createTestStore({
    ...storeOptions,
    actions: [settingsChanged({hasSeenWelcome: true, ...settings}), ...actions],
  });
  const navigationRef = createNavigationContainerRef();
  render(
    <App services={services} store={store} navigationRef={navigationRef} />,
  );
  await advanceTime();
  if (route) {
    act(() => navigationRef.navigate(...route));
    await advanceTime();
  }
  const user = userEvent.setup({advanceTimers: jest.advanceTimersByTimeAsync});
  return {navigationRef, services, store, user};
}
