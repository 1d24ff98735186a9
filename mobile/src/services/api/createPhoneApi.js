import Constants from 'expo-constants';
import {fetch} from 'expo/fetch';

import {createApiClient} from './createApiClient.js';
import {uploadFile} from './uploadFile.js';

/** Without a configured address, the server is on the computer that serves the development bundle. */
function getBaseUrl() {
  const {extra, hostUri = 'localhost'} = Constants.expoConfig;
  const [hostName] = hostUri.split(':');
  return extra.apiUrl ?? `http://${hostName}:${extra.developmentApiPort}`;
}

export function createPhoneApi() {
  const baseUrl = getBaseUrl();
  if (!__DEV__ && !baseUrl.startsWith('https://')) {
    throw new Error(
      `SOKUTEN_API_URL must use HTTPS in a release build, got ${baseUrl}`,
    );
  }
  return createApiClient({baseUrl, fetch, uploadFile});
}
