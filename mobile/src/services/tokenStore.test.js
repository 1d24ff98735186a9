import {createTokenStore} from './tokenStore.js';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async key => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async key => values.delete(key),
  };
});

test('keeps the token for the next launch', async () => {
  await createTokenStore().setToken('secret');

  expect(await createTokenStore().getToken()).toBe('secret');
});

test('has no token after it is deleted', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.setToken('secret');

  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});
