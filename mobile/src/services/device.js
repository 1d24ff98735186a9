import {getLocales} from 'expo-localization';
import {hide, preventAutoHideAsync} from 'expo-splash-screen';
import {AppState, BackHandler, Linking} from 'react-native';

/** Also holds the splash screen until `hideSplashScreen` is called. */
export function createDevice() {
  preventAutoHideAsync();

  return {
    getLanguageCode: () => getLocales()[0].languageCode,
    hideSplashScreen: () => hide(),
    openSettings: () => Linking.openSettings(),

    /** Returns a function that unsubscribes. */
    watchAppState(onChange) {
      const subscription = AppState.addEventListener('change', onChange);
      return () => subscription.remove();
    },

    /** Returns a function that unsubscribes. */
    interceptBackButton(onPress) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
