/** What iOS shows in its permission prompts. Android's prompts have no text of the app's own. */
export const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Sokuten uses the camera to photograph the work with its blackboard, and your own sketches.',
    NSLocationWhenInUseUsageDescription:
      'Sokuten writes the latitude and longitude into each photo while Location is on.',
    // The next two are never shown. App Store Connect rejects a build that links
    // expo-location or expo-image-picker without them.
    NSMotionUsageDescription:
      'Sokuten uses the motion sensor only to turn each photo upright.',
    NSPhotoLibraryUsageDescription:
      'Sokuten uses the picture that you choose as a sketch.',
  },
  ja: {
    NSCameraUsageDescription:
      '黒板付きの工事写真と略図の撮影にカメラを使用します。',
    NSLocationWhenInUseUsageDescription:
      '位置情報がオンのとき、写真に緯度・経度を記録します。',
    NSMotionUsageDescription:
      '写真の向きを合わせるためにのみモーションセンサーを使用します。',
    NSPhotoLibraryUsageDescription: '選んだ画像を略図として使用します。',
  },
};
