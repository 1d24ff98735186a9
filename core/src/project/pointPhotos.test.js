import {
  buildItem,
  buildPhoto,
  buildProjectData,
} from '../../../test/helpers/builders.js';
import {indexById} from '../common/collections.js';
import {
  getPointPhotoStatus,
  groupPhotosByItem,
  isPhotoOutdated,
} from './pointPhotos.js';

const item = buildItem({
  points: [{designValue: '3.200', actualValue: '3.150'}],
});
const [point] = item.points;
const photo = buildPhoto({entries: [{item, point}]});
const changedPoint = {...point, actualValue: '3.160'};

describe('getPointPhotoStatus', () => {
  test('is outdated after the value changes', () => {
    expect(getPointPhotoStatus(changedPoint, [photo])).toBe('outdated');
  });

  test('is current again after a retake', () => {
    const retake = buildPhoto({entries: [{item, point: changedPoint}]});

    expect(getPointPhotoStatus(changedPoint, [photo, retake])).toBe('current');
  });

  test('ignores trailing zeros', () => {
    expect(getPointPhotoStatus({...point, actualValue: '3.15'}, [photo])).toBe(
      'current',
    );
  });

  test('does not count a re-imported edited copy', () => {
    const editedCopy = {...photo, originalPhotoId: 'original'};

    expect(getPointPhotoStatus(point, [editedCopy])).toBe('none');
  });
});

describe('isPhotoOutdated', () => {
  test('is true after the value changes', () => {
    expect(isPhotoOutdated(photo, indexById([changedPoint]))).toBe(true);
  });

  test('ignores a row whose point was deleted', () => {
    expect(isPhotoOutdated(photo, new Map())).toBe(false);
  });
});

describe('groupPhotosByItem', () => {
  test('lists a station photo under each of its items', () => {
    const projectData = buildProjectData({
      items: [
        {name: 'Width', points: [{}]},
        {name: 'Height', points: [{}]},
      ],
    });
    const entries = projectData.items.map(stationItem => ({
      item: stationItem,
      point: stationItem.points[0],
    }));
    projectData.items[0].photos = [buildPhoto({entries})];

    const groups = groupPhotosByItem(projectData);

    expect(groups.map(group => group.item.name)).toEqual(['Width', 'Height']);
  });

  test('orders overviews first and then by point, whatever the capture order', () => {
    const projectData = buildProjectData({items: [{points: [{}, {}]}]});
    const [width] = projectData.items;
    width.photos = [width.points[1], width.points[0], undefined].map(
      photographedPoint =>
        buildPhoto({entries: [{item: width, point: photographedPoint}]}),
    );

    const [{entries}] = groupPhotosByItem(projectData);

    expect(entries.map(entry => entry.point?.label)).toEqual([
      undefined,
      'No.0',
      'No.1',
    ]);
  });
});
