import {
  buildPhoto,
  buildProjectData,
} from '../../../../test/helpers/builders.js';
import {listAlbumEntries} from './listAlbumEntries.js';
import {renderPhotoAlbum} from './renderPhotoAlbum.js';

/** One photo of the station No.0, whose board shows a width and a thickness. */
function buildStationProject(photoFields) {
  const projectData = buildProjectData({
    items: [
      {name: 'Width w', points: [{designValue: '7000', actualValue: '7012'}]},
      {name: 'Thickness t', points: [{designValue: '200', actualValue: '196'}]},
    ],
  });
  const entries = projectData.items.map(item => ({
    item,
    point: item.points[0],
  }));
  projectData.items[0].photos = [buildPhoto({entries, ...photoFields})];
  return projectData;
}

function renderAlbum(projectData, {imageUri = 'photo.jpg', ...options} = {}) {
  const [{workType, entries}] = listAlbumEntries(projectData);
  return renderPhotoAlbum({
    project: projectData.project,
    workType,
    entries: entries.map(entry => ({...entry, imageUri})),
    language: 'en',
    ...options,
  });
}

test('captions a station photo under each item with the values of that item', () => {
  const html = renderAlbum(buildStationProject());

  expect(html).toMatch(
    /Width w.*7000 mm.*7012 mm.*\+12 mm.*Thickness t.*200 mm.*196 mm.*−4 mm/s,
  );
});

test('dates a photo by the time zone in which it was taken', () => {
  const html = renderAlbum(
    buildStationProject({takenAt: '2027-01-08T23:30:00-08:00'}),
  );

  expect(html).toContain('<td>2027-01-08</td>');
});

test('keeps the value of the board and notes a later change', () => {
  const projectData = buildStationProject();
  projectData.items[0].points[0].actualValue = '6990';

  expect(renderAlbum(projectData)).toMatch(
    /7012 mm.*Value changed since photo/s,
  );
});

test('notes an altered photo', () => {
  const html = renderAlbum(buildStationProject({tamperState: 'altered'}));

  expect(html).toContain('Altered after it was taken');
});

test('says that a photo file is missing', () => {
  const html = renderAlbum(buildStationProject(), {imageUri: null});

  expect(html).toContain('The photo file is missing');
});

test('continues the photo numbers in a later volume', () => {
  const html = renderAlbum(buildStationProject(), {
    firstPhotoNumber: 61,
    volume: {number: 2, count: 3},
  });

  expect(html).toMatch(/2 \/ 3.*<b>61<\/b>.*<b>62<\/b>/s);
});

test('lists no re-imported edited copy', () => {
  const projectData = buildStationProject({originalPhotoId: 'original'});

  expect(listAlbumEntries(projectData)).toEqual([]);
});

describe('after the width is corrected and retaken', () => {
  function listPhotoIds(retakeFields) {
    const projectData = buildStationProject({id: 'station'});
    const [item] = projectData.items;
    const [point] = item.points;
    point.actualValue = '6990';
    item.photos.push(
      buildPhoto({id: 'retake', entries: [{item, point}], ...retakeFields}),
    );
    return listAlbumEntries(projectData)[0].entries.map(({photo}) => photo.id);
  }

  test('lists the station photo only under the thickness', () => {
    expect(listPhotoIds()).toEqual(['retake', 'station']);
  });

  test('keeps the earlier photo when the file of the retake is missing', () => {
    expect(listPhotoIds({isFileMissing: true})).toEqual([
      'station',
      'retake',
      'station',
    ]);
  });
});
