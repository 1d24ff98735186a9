import {NotoSansJP_400Regular} from '@expo-google-fonts/noto-sans-jp/400Regular';
import {NotoSansJP_700Bold} from '@expo-google-fonts/noto-sans-jp/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import {useFonts} from 'expo-font';
import {NavigationBar} from 'expo-navigation-bar';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';

import {DialogProvider} from './components/DialogProvider.js';
import {ErrorBoundary} from './components/ErrorBoundary.js';
import {ToastHost} from './components/ToastHost.js';
import {RecoveryScreen} from './features/recovery/RecoveryScreen.js';
import {WriteFailureBanner} from './features/recovery/WriteFailureBanner.js';
import {ServicesContext, useServices} from './hooks/useServices.js';
import {createI18n, resolveLanguage} from './i18n/createI18n.js';
import {RootNavigator} from './navigation/RootNavigator.js';
import {
  selectIsStoreLoaded,
  selectStorageStatus,
} from './store/persistence/storageStatusSlice.js';
import {selectSettings} from './store/settings/settingsSlice.js';
import {FONTS, ThemeProvider, THEMES} from './theme/index.js';

const FONT_ASSETS = {
  [FONTS.regular]: NotoSansJP_400Regular,
  [FONTS.bold]: NotoSansJP_700Bold,
  ...Ionicons.font,
};

function AppContent({navigationRef}) {
  const {device} = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStoreLoaded = useSelector(selectIsStoreLoaded);
  const hasReadFailed = useSelector(
    state => selectStorageStatus(state).hasReadFailed,
  );
  const themeName = useSelector(state => selectSettings(state).theme);
  const chosenLanguage = useSelector(state => selectSettings(state).language);
  const language = resolveLanguage(chosenLanguage, device.getLanguageCode());
  const i18n = useMemo(() => createI18n(language), [language]);
  const isReady =
    (areFontsLoaded || fontError !== null) && (isStoreLoaded || hasReadFailed);

  useEffect(() => {
    if (isReady) {
      device.hideSplashScreen();
    }
  }, [device, isReady]);

  if (!isReady) {
    return null;
  }
  const systemBarStyle = THEMES[themeName].isDark ? 'light' : 'dark';
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider name={themeName}>
        <StatusBar style={systemBarStyle} />
        <NavigationBar style={systemBarStyle} />
        <ErrorBoundary>
          <DialogProvider>
            {isStoreLoaded ? (
              <WriteFailureBanner>
                <RootNavigator navigationRef={navigationRef} />
              </WriteFailureBanner>
            ) : (
              <RecoveryScreen />
            )}
          </DialogProvider>
        </ErrorBoundary>
        <ToastHost />
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** `services` holds each device and network capability, and `store` is `createStore(services)`. `navigationRef` is optional. */
export function App({services, store, navigationRef}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <AppContent navigationRef={navigationRef} />
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
