import {
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import {createLocation} from './location.js';

const mockSubscription = {remove: jest.fn()};

jest.mock('expo-location', () => ({
  Accuracy: {Highest: 5},
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => mockSubscription),
}));

async function listFixes(accuracy) {
  const fixes = [];
  await createLocation().watchFixes(fix => fixes.push(fix));
  const [, emitPosition] = watchPositionAsync.mock.lastCall;
  emitPosition({
    coords: {latitude: 35, longitude: 139, accuracy},
    timestamp: 1000,
  });
  return fixes;
}

test('counts an approximate permission as granted', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    android: {accuracy: 'coarse'},
  });

  expect(await createLocation().requestPermission()).toBe(true);
});

test('reports that location is off in the system', async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await createLocation().isServiceEnabled()).toBe(false);
});

test('watches a phone that stands still, without a system dialog', async () => {
  await createLocation().watchFixes(jest.fn());

  const [options] = watchPositionAsync.mock.lastCall;
  expect(options).toMatchObject({
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test('passes each position on as a fix', async () => {
  expect(await listFixes(4)).toEqual([
    {latitude: 35, longitude: 139, accuracy: 4, timestamp: 1000},
  ]);
});

test('reports an unknown accuracy as null', async () => {
  expect(await listFixes(0)).toMatchObject([{accuracy: null}]);
});

test('drops a position that the system marks invalid', async () => {
  expect(await listFixes(-1)).toEqual([]);
});

test('stops watching', async () => {
  const stopWatching = await createLocation().watchFixes(jest.fn());

  stopWatching();

  expect(mockSubscription.remove).toHaveBeenCalled();
});
