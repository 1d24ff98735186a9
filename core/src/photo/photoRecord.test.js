import {buildWorkType} from '../../../test/helpers/builders.js';
import {createPhotoRecord} from './photoRecord.js';

function buildRecord(fields) {
  return createPhotoRecord({
    id: 'photo-1',
    workType: buildWorkType({middleClassification: '舗装工'}),
    itemId: 'item-1',
    snapshot: {rows: [{pointId: 'point-1'}, {pointId: 'point-2'}]},
    size: {widthPx: 1600, heightPx: 1200},
    mode: 'cals',
    takenAt: '2027-01-08T08:30:00+09:00',
    fix: null,
    isLicenseActive: false,
    ...fields,
  });
}

test('lists every point on the board, with the first as pointId', () => {
  expect(buildRecord()).toMatchObject({
    pointId: 'point-1',
    pointIds: ['point-1', 'point-2'],
  });
});

test('lists no point for an overview', () => {
  const photo = buildRecord({snapshot: {rows: [{pointId: null}]}});

  expect(photo).toMatchObject({pointId: null, pointIds: []});
});

test.each([
  [20, 'gnss'],
  [20.1, 'network'],
  [null, 'network'],
])('records a fix with accuracy %s as %s', (accuracy, expected) => {
  const photo = buildRecord({fix: {latitude: 0, longitude: 0, accuracy}});

  expect(photo.locationSource).toBe(expected);
});

test.each([
  [true, {middleClassification: '舗装工', smallClassification: null}],
  [false, null],
])(
  'with isLicenseActive %s sets deliveryMeta to %j',
  (isLicenseActive, expected) => {
    expect(buildRecord({isLicenseActive}).deliveryMeta).toEqual(expected);
  },
);
