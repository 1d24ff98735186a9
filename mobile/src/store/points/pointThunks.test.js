import {LIMITS} from '@sokuten/core';

import {
  buildPhoto,
  buildProjectData,
} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {photoAdded, pointsDeleted} from '../projects/itemsSlice.js';
import {
  selectItem,
  selectPhotosByPointId,
} from '../projects/projectSelectors.js';
import {mergePointRows, restorePointValues} from './pointThunks.js';

async function createWidthStore() {
  const points = [
    {designValue: '7000', actualValue: '7008'},
    {designValue: '7000'},
  ];
  const projectData = buildProjectData({
    items: [{points}, {name: 'Thickness t'}],
  });
  const {store} = await createTestStore({projectData});
  const [item, emptyItem] = projectData.items;
  return {
    store,
    item,
    emptyItem,
    getPoints: () => selectItem(store.getState(), item.id).points,
  };
}

describe('mergePointRows', () => {
  const rows = [{label: 'ｎｏ．０', designValue: '7010'}];

  test('changes only the design value of a point with the same label', async () => {
    const {store, item, getPoints} = await createWidthStore();

    store.dispatch(mergePointRows([{item, rows}]));

    expect(getPoints()).toEqual([
      {...item.points[0], designValue: '7010'},
      item.points[1],
    ]);
  });

  test('keeps the photos of a point with the same label', async () => {
    const {store, item, getPoints} = await createWidthStore();
    const photo = buildPhoto({entries: [{item, point: item.points[0]}]});
    store.dispatch(photoAdded(photo));

    store.dispatch(mergePointRows([{item, rows}]));

    const photosByPointId = selectPhotosByPointId(
      store.getState(),
      item.workTypeId,
    );
    expect(photosByPointId.get(getPoints()[0].id)).toEqual([photo]);
  });

  test('inserts a new point in station order', async () => {
    const {store, item, getPoints} = await createWidthStore();

    store.dispatch(
      mergePointRows([{item, rows: [{label: 'No.0+10', designValue: null}]}]),
    );

    expect(getPoints().map(point => point.label)).toEqual([
      'No.0',
      'No.0+10',
      'No.1',
    ]);
  });

  test('changes no item when one would exceed the point limit', async () => {
    const {store, item, emptyItem, getPoints} = await createWidthStore();
    const excessiveRows = Array.from(
      {length: LIMITS.pointsPerItem + 1},
      (_, index) => ({label: `No.${index}`, designValue: null}),
    );
    const merges = [
      {item, rows},
      {item: emptyItem, rows: excessiveRows},
    ];

    expect(() => store.dispatch(mergePointRows(merges))).toThrow(
      expect.objectContaining({code: 'pointLimitExceeded'}),
    );
    expect(getPoints()).toEqual(item.points);
  });
});

describe('restorePointValues', () => {
  test('restores only the named field', async () => {
    const {store, item, getPoints} = await createWidthStore();
    const previousPoints = [
      {...item.points[0], designValue: '6500', actualValue: '6490'},
    ];

    store.dispatch(
      restorePointValues({
        itemId: item.id,
        field: 'designValue',
        previousPoints,
      }),
    );

    expect(getPoints()[0]).toMatchObject({
      designValue: '6500',
      actualValue: '7008',
    });
  });

  test('does not bring back a deleted point', async () => {
    const {store, item, getPoints} = await createWidthStore();
    store.dispatch(
      pointsDeleted({itemId: item.id, pointIds: [item.points[1].id]}),
    );

    store.dispatch(
      restorePointValues({
        itemId: item.id,
        field: 'designValue',
        previousPoints: item.points,
      }),
    );

    expect(getPoints()).toEqual([item.points[0]]);
  });
});
