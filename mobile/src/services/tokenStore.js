import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
// The token stays readable while the screen is locked, and does not move to another phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createTokenStore() {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    setToken: token => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
