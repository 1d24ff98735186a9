import Constants from 'expo-constants';
import {File} from 'expo-file-system';

import {createPhoneApi} from './createPhoneApi.js';

jest.mock('expo-constants', () => ({expoConfig: null}));
jest.mock('expo/fetch', () => ({fetch: jest.fn()}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  UploadType: {BINARY_CONTENT: 0},
}));

afterEach(() => jest.restoreAllMocks());

describe('the server’s address', () => {
  test('is the bundler’s computer in development', () => {
    Constants.expoConfig = {
      hostUri: '192.0.2.10:8081',
      extra: {developmentApiPort: 3000},
    };

    expect(createPhoneApi().officeUrl).toBe('http://192.0.2.10:3000/office');
  });

  test('is the configured one when there is one', () => {
    Constants.expoConfig = {
      hostUri: '192.0.2.10:8081',
      extra: {apiUrl: 'https://sokuten.example'},
    };

    expect(createPhoneApi().officeUrl).toBe('https://sokuten.example/office');
  });

  test('must use HTTPS in a release build', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    Constants.expoConfig = {extra: {apiUrl: 'http://sokuten.example'}};

    expect(createPhoneApi).toThrow('must use HTTPS');
  });
});

describe('an upload', () => {
  const uploadNatively = jest.fn(async (url, {onProgress}) => {
    onProgress({bytesSent: 5, totalBytes: 10});
    return {status: 201, headers: {}, body: '{"id": "1", "status": "done"}'};
  });

  function uploadPackage(onProgress) {
    Constants.expoConfig = {extra: {apiUrl: 'https://sokuten.example'}};
    File.mockImplementation(() => ({upload: uploadNatively}));
    return createPhoneApi().exports.upload({
      token: 'secret',
      uri: 'file:///cache/1.zip',
      onProgress,
    });
  }

  test('posts the file as the raw body with the token', async () => {
    await uploadPackage();

    expect(uploadNatively).toHaveBeenLastCalledWith(
      'https://sokuten.example/exports',
      expect.objectContaining({
        uploadType: 0,
        headers: {
          Authorization: 'Bearer secret',
          'Content-Type': 'application/zip',
        },
      }),
    );
  });

  test('reports the native progress', async () => {
    const onProgress = jest.fn();

    await uploadPackage(onProgress);

    expect(onProgress).toHaveBeenCalledWith({
      sentByteCount: 5,
      totalByteCount: 10,
    });
  });

  test('rejects a refusal, which the native task resolves', async () => {
    const error = {code: 'packageTooLarge', message: '', details: {}};
    uploadNatively.mockResolvedValueOnce({
      status: 413,
      headers: {},
      body: JSON.stringify({error}),
    });

    await expect(uploadPackage()).rejects.toMatchObject({
      code: 'packageTooLarge',
    });
  });
});
