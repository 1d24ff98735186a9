import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import {createImagePicker} from './imagePicker.js';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: false,
    assets: [
      {
        uri: 'file:///cache/ImagePicker/1.heic',
        mimeType: 'image/heic',
        width: 8064,
        height: 6048,
      },
    ],
  })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({granted: false})),
  UIImagePickerPreferredAssetRepresentationMode: {Current: 'current'},
}));

test('returns the cached copy of the picked image', async () => {
  expect(await createImagePicker().pickImage()).toEqual({
    uri: 'file:///cache/ImagePicker/1.heic',
    mimeType: 'image/heic',
  });
});

test('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({canceled: true, assets: null});

  expect(await createImagePicker().pickImage()).toBeNull();
});

test('does not depend on the photo permission', async () => {
  await createImagePicker().pickImage();

  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});
