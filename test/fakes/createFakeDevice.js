/** `setAppState` and `pressBackButton` act as the operating system. */
export function createFakeDevice({languageCode = 'en'} = {}) {
  const appStateListeners = new Set();
  const backButtonListeners = new Set();

  function addListener(listeners, listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    getLanguageCode: () => languageCode,
    hideSplashScreen() {},
    async openSettings() {},
    watchAppState: listener => addListener(appStateListeners, listener),
    interceptBackButton: listener => addListener(backButtonListeners, listener),

    setAppState: appState =>
      [...appStateListeners].forEach(listener => listener(appState)),
    pressBackButton: () => [...backButtonListeners].at(-1)?.(),
  };
}
