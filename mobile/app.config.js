import {readBuildSettings} from './config/buildSettings.js';
import {PERMISSION_TEXTS} from './config/permissionTexts.js';

const BACKGROUND_COLOR = '#010914';
const APPLICATION_ID = 'jp.sokuten.app';

// A permission set to `false` is one that the plugin would add and the app does not use.
const PLUGINS = [
  './plugins/withStorageCapacity.cjs',
  [
    'expo-camera',
    {
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  ['expo-image-picker', {microphonePermission: false}],
  ['expo-localization', {supportedLocales: ['en', 'ja']}],
  [
    'expo-location',
    {
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    },
  ],
  // Transparent, so that the theme's background shows behind Android's buttons.
  ['expo-navigation-bar', {enforceContrast: false, style: 'light'}],
  ['expo-secure-store', {faceIDPermission: false}],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 120,
      backgroundColor: BACKGROUND_COLOR,
    },
  ],
];

const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // The Firebase iOS SDK comes as a Swift package, which needs dynamic linkage.
  ['expo-build-properties', {ios: {useFrameworks: 'dynamic'}}],
];

export default function createAppConfig() {
  const {apiUrl, developmentApiPort, firebaseFiles} = readBuildSettings(
    process.env,
  );

  return {
    name: 'Sokuten',
    slug: 'sokuten',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    // Each screen sets its own orientation. Only the camera rotates.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: {en: {ios: PERMISSION_TEXTS.en}, ja: {ios: PERMISSION_TEXTS.ja}},
    ios: {
      bundleIdentifier: APPLICATION_ID,
      googleServicesFile: firebaseFiles?.ios,
      supportsTablet: true,
      requireFullScreen: true,
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        CFBundleAllowMixedLocalizations: true,
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: firebaseFiles?.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: '#011A35',
      },
      blockedPermissions: [
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: firebaseFiles ? [...PLUGINS, ...FIREBASE_PLUGINS] : PLUGINS,
    extra: {apiUrl, developmentApiPort, hasFirebase: firebaseFiles !== null},
  };
}
