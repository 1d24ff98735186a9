import AsyncStorage from '@react-native-async-storage/async-storage';

import {createKeyValueStorage} from './keyValueStorage.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const IOS_MANIFEST_VALUE_LENGTH = 1024;

beforeEach(() => AsyncStorage.clear());

test('reads back the JSON that it stored', async () => {
  const storage = createKeyValueStorage();

  await storage.setItem('item', '{"name":"幅"}');

  expect(JSON.parse(await storage.getItem('item'))).toEqual({name: '幅'});
});

test('pads a short value, so that iOS writes it atomically to its own file', async () => {
  await createKeyValueStorage().setItem('item', '{}');

  const storedValue = await AsyncStorage.getItem('item');
  expect(storedValue.length).toBeGreaterThan(IOS_MANIFEST_VALUE_LENGTH);
});

test('writes a short value after a failure, so that iOS saves its manifest', async () => {
  const storage = createKeyValueStorage();
  AsyncStorage.setItem.mockRejectedValueOnce(
    new Error('Failed to write manifest file.'),
  );
  await expect(storage.setItem('item', '{}')).rejects.toThrow();

  await storage.setItem('item', '{}');

  const [, lastValue] = AsyncStorage.setItem.mock.lastCall;
  expect(lastValue.length).toBeLessThanOrEqual(IOS_MANIFEST_VALUE_LENGTH);
});

test('removes only the given keys', async () => {
  const storage = createKeyValueStorage();
  await storage.setItem('kept', '{}');
  await storage.setItem('removed', '{}');

  await storage.removeItems(['removed']);

  expect(await storage.getAllKeys()).toEqual(['kept']);
});
