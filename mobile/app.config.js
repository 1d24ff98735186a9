const BACKGROUND_COLOR = '#010914';
const APPLICATION_ID = 'jp.sokuten.app';

export default {
  name: 'Sokuten',
  slug: 'sokuten',
  scheme: 'sokuten',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Each screen sets its own orientation. Only the camera rotates.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  // The permission texts.
  locales: {en: './locales/en.json', ja: './locales/ja.json'},
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    infoPlist: {RCTAsyncStorageExcludeFromBackup: false},
  },
  android: {
    package: APPLICATION_ID,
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
  plugins: [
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
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    ['expo-sensors', {motionPermission: false}],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
};
