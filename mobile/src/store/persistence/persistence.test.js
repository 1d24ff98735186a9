import {LIMITS} from '@sokuten/core';

import {buildLargeProjectData} from '../../../../test/helpers/buildLargeProjectData.js';
import {
  buildPoint,
  buildProjectData,
} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {enterActualValue} from '../../../../test/helpers/pointActions.js';
import {itemUpdated, pointsUpserted} from '../projects/itemsSlice.js';
import {selectProjectData} from '../projects/projectSelectors.js';
import {settingsChanged} from '../settings/settingsSlice.js';
import {flushStore} from './flushStore.js';
import {selectStorageStatus} from './storageStatusSlice.js';
import {ITEM_KEY_PREFIX, ROOT_KEY} from './storedValues.js';

async function createStoreWithItem() {
  const projectData = buildProjectData({
    items: [{points: [{designValue: '500'}]}, {name: 'Thickness t'}],
  });
  const {services, store} = await createTestStore({projectData});
  return {item: projectData.items[0], services, store};
}

describe('loading', () => {
  test('loads 3,000 photo records from a store that refuses reads over 2 MB', async () => {
    const projectData = buildLargeProjectData({pointCount: 3_000});
    const {services} = await createTestStore({projectData});

    const restartedStore = await loadStore(services);

    expect(
      selectProjectData(restartedStore.getState(), projectData.project.id),
    ).toEqual(projectData);
  });

  test('writes nothing after a failed read', async () => {
    const {services} = await createStoreWithItem();
    const {keyValueStorage} = services;
    const storedValues = new Map(keyValueStorage.values);
    jest
      .spyOn(keyValueStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Failed to read storage file'));

    const restartedStore = await loadStore(services);
    restartedStore.dispatch(settingsChanged({theme: 'daylight'}));
    await restartedStore.dispatch(flushStore());

    expect(keyValueStorage.values).toEqual(storedValues);
  });

  test('refuses a store of a newer version', async () => {
    const {services} = await createStoreWithItem();
    services.keyValueStorage.values.set(ROOT_KEY, '{"version":2}');

    const restartedStore = await loadStore(services);

    expect(selectStorageStatus(restartedStore.getState())).toMatchObject({
      hasReadFailed: true,
      isVersionUnsupported: true,
    });
  });
});

describe('writing', () => {
  test('writes only the item of a committed value', async () => {
    const {item, services, store} = await createStoreWithItem();
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

    store.dispatch(enterActualValue(item.points[0], '496'));
    await store.dispatch(flushStore());

    const writtenKeys = setItem.mock.calls.map(([key]) => key);
    expect(writtenKeys).toEqual([ITEM_KEY_PREFIX + item.id]);
  });

  test('rejects the flush when the write fails', async () => {
    const {item, services, store} = await createStoreWithItem();
    services.keyValueStorage.isFull = true;

    store.dispatch(enterActualValue(item.points[0], '496'));

    await expect(store.dispatch(flushStore())).rejects.toMatchObject({
      code: 'storageWriteFailed',
    });
  });
});

describe('limits', () => {
  const buildFullItemData = () =>
    buildLargeProjectData({pointCount: 500, pointsPerItem: 500});

  test('stores 500 single-point photos with location and delivery data on one item', async () => {
    const projectData = buildFullItemData();
    const [item] = projectData.items;
    for (const photo of item.photos) {
      Object.assign(photo, {
        latitude: 36.64852283746192,
        longitude: 138.19476019283746,
        locationAccuracy: 4.748651504516602,
        deliveryMeta: {
          middleClassification: 'アスファルト舗装工',
          smallClassification: '下層路盤（車道・路肩部）',
        },
      });
      Object.assign(photo.blackboardSnapshot, {
        projectName: '令和8年度 防災・安全交付金 国道18号 上田地区舗装修繕工事',
        contractNo: 'R8-0412',
        contractor: '株式会社 信濃建設工業',
      });
    }
    const {services} = await createTestStore({projectData});

    const restartedStore = await loadStore(services);

    expect(restartedStore.getState().items[item.id].photos).toHaveLength(500);
  });

  test('refuses point 501', async () => {
    const projectData = buildFullItemData();
    const {store} = await createTestStore({projectData});
    const point = buildPoint({itemId: projectData.items[0].id});

    expect(() => store.dispatch(pointsUpserted([point]))).toThrow(
      'has 501 points; the maximum is 500',
    );
  });

  test('keeps the state when an item would be too large to read back', async () => {
    const {item, store} = await createStoreWithItem();
    const previousState = store.getState();
    const changes = {name: 'x'.repeat(LIMITS.storedValueLength)};

    expect(() => store.dispatch(itemUpdated({id: item.id, changes}))).toThrow(
      'the maximum is 650000',
    );

    expect(store.getState()).toBe(previousState);
  });
});
