import {buildPhoto, buildProjectData} from '../../../test/helpers/builders.js';
import {listPhotos, replacePhotos} from '../project/index.js';
import {listValueDifferences} from './listValueDifferences.js';
import {mergeProjectData} from './mergeProjectData.js';

const POINTS = Array(3).fill({designValue: '500', actualValue: '496'});

let backup;
let local;

beforeEach(() => {
  backup = buildProjectData({
    items: [{points: POINTS}, {name: 'Thickness t', points: POINTS}],
  });
  backup.items[0].photos = [0, 1, 2].map(index =>
    buildPhoto({
      entries: backup.items.map(item => ({item, point: item.points[index]})),
      takenAt: `2027-01-08T08:3${index}:00+09:00`,
    }),
  );
  local = JSON.parse(JSON.stringify(backup));
});

function listLabels(item) {
  return item.points.map(point => point.label);
}

describe('mergeProjectData', () => {
  test('adds nothing to a project that lacks nothing', () => {
    expect(mergeProjectData(local, backup)).toEqual(backup);
  });

  test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]]])(
    'gives the same project from parts in the order %j',
    partIndexes => {
      const parts = partIndexes.map(index =>
        replacePhotos(backup, [listPhotos(backup)[index]]),
      );

      expect(parts.reduce(mergeProjectData)).toEqual(backup);
    },
  );

  test('keeps a value that changed after the backup', () => {
    local.items[0].points[0].actualValue = '501';

    const {items} = mergeProjectData(local, backup);

    expect(items[0].points[0].actualValue).toBe('501');
  });

  test('restores a deleted point at its former index', () => {
    local.items[0].points.splice(1, 1);

    const {items} = mergeProjectData(local, backup);

    expect(items[0].points).toEqual(backup.items[0].points);
  });

  test('keeps both a restored point and a newer point with its label', () => {
    local.items[0].points[1].id = 'newer-point';

    const {items} = mergeProjectData(local, backup);

    expect(listLabels(items[0])).toEqual(['No.0', 'No.1 (2)', 'No.1', 'No.2']);
  });

  test('adds no second copy of a photo that moved to another item', () => {
    const [deletedItem] = local.items.splice(0, 1);
    local.items[0].photos = deletedItem.photos;

    expect(listPhotos(mergeProjectData(local, backup))).toHaveLength(3);
  });

  test('links a restored point to the photo that it shared', () => {
    const deletedPoint = local.items[1].points.shift();
    local.items[0].photos[0].pointIds.pop();

    const [photo] = listPhotos(mergeProjectData(local, backup));

    expect(photo.pointIds).toContain(deletedPoint.id);
  });

  test('refuses to add values to an item whose unit has changed', () => {
    Object.assign(local.items[1], {unit: 'm', points: []});

    expect(() => mergeProjectData(local, backup)).toThrow(
      expect.objectContaining({code: 'restoreUnitConflict'}),
    );
  });
});

describe('listValueDifferences', () => {
  test('reports both values of a changed point', () => {
    local.items[1].points[2].actualValue = null;

    expect(listValueDifferences(local, backup)).toMatchObject([
      {
        itemName: 'Thickness t',
        pointLabel: 'No.2',
        field: 'actualValue',
        localValue: null,
        backupValue: '496',
      },
    ]);
  });

  test('reports a changed standard', () => {
    local.items[0].standardMin = '-25';

    expect(listValueDifferences(local, backup)).toMatchObject([
      {pointLabel: null, field: 'standardMin', localValue: '-25'},
    ]);
  });

  test('ignores trailing zeros', () => {
    local.items[0].points[0].actualValue = '496.0';

    expect(listValueDifferences(local, backup)).toEqual([]);
  });
});
