import {
  addPhotoRecord,
  addPointPhotoRecords,
} from '../../../test/helpers/addPhotoRecords.js';
import {buildProjectData} from '../../../test/helpers/builders.js';
import {
  filterDeliverableEntries,
  listDeliveryEntries,
} from './deliveryEntries.js';
import {summarizeForbiddenCharacters} from './forbiddenCharacters.js';

const POINT = {designValue: '500', actualValue: '496'};

function buildPhotographedProject({workType, photos = [{}]} = {}) {
  const projectData = buildProjectData({
    workTypes: [{...workType, items: [{points: photos.map(() => POINT)}]}],
  });
  addPointPhotoRecords(projectData, photos);
  return projectData;
}

describe('listDeliveryEntries', () => {
  test('finds no problem in an unaltered CALS photo', () => {
    const [entry] = listDeliveryEntries(buildPhotographedProject());

    expect(entry.problems).toEqual([]);
  });

  test.each([
    ['standardSize', {mode: 'standard'}],
    ['altered', {tamperState: 'altered'}],
    ['fileMissing', {isFileMissing: true}],
  ])('reports %s', (problem, fields) => {
    const projectData = buildPhotographedProject({photos: [fields]});

    expect(listDeliveryEntries(projectData)[0].problems).toEqual([problem]);
  });

  test('reports a value that changed since the photo', () => {
    const projectData = buildPhotographedProject();
    projectData.items[0].points[0].actualValue = '480';

    expect(listDeliveryEntries(projectData)[0].problems).toEqual(['outdated']);
  });

  test('orders photos by their instant, whatever their offset', () => {
    const projectData = buildPhotographedProject({
      photos: [
        {id: 'later', takenAt: '2027-01-08T01:00:00+00:00'},
        {id: 'earlier', takenAt: '2027-01-08T08:30:00+09:00'},
      ],
    });

    const ids = listDeliveryEntries(projectData).map(({photo}) => photo.id);

    expect(ids).toEqual(['earlier', 'later']);
  });

  test('lists a photo of several points once, with the sketch of each item', () => {
    const projectData = buildProjectData({
      items: ['width', 'depth'].map(sketchId => ({sketchId, points: [POINT]})),
    });
    projectData.sketches = [
      {id: 'width', title: '幅'},
      {id: 'depth', title: '深さ'},
    ];
    addPhotoRecord(projectData, {
      entries: projectData.items.map(item => ({item, point: item.points[0]})),
    });

    expect(listDeliveryEntries(projectData)).toMatchObject([
      {references: [{title: '幅'}, {title: '深さ'}]},
    ]);
  });

  test('classifies a photo taken before its work type had a 種別', () => {
    const projectData = buildPhotographedProject({
      workType: {middleClassification: 'アスファルト舗装工'},
    });

    const [{fields}] = listDeliveryEntries(projectData);

    expect(fields.middleClassification).toBe('アスファルト舗装工');
  });

  test("applies the project's replacement of a forbidden character", () => {
    const projectData = buildPhotographedProject({workType: {name: '髙欄工'}});
    projectData.project.deliveryReplacements = {髙: '高'};

    expect(listDeliveryEntries(projectData)).toMatchObject([
      {fields: {constructionType: '高欄工'}, problems: []},
    ]);
  });

  test('marks an entry whose text had to be shortened', () => {
    const projectData = buildPhotographedProject({
      workType: {name: '㈱'.repeat(80)},
    });

    expect(listDeliveryEntries(projectData)[0].isTruncated).toBe(true);
  });
});

describe('summarizeForbiddenCharacters', () => {
  test('says where a character is and how many photos hold it', () => {
    const projectData = buildPhotographedProject({
      workType: {name: '髙欄工', smallClassification: '髙欄'},
      photos: [{}, {}],
    });

    const summaries = summarizeForbiddenCharacters(
      listDeliveryEntries(projectData),
    );

    expect(summaries).toEqual([
      {
        character: '髙',
        fieldName: 'constructionType',
        text: '髙欄工',
        photoCount: 2,
        suggestion: '高',
      },
    ]);
  });
});

describe('filterDeliverableEntries', () => {
  test('leaves out a photo with a problem by default', () => {
    expect(filterDeliverableEntries([{problems: ['outdated']}])).toEqual([]);
  });

  test('keeps a photo whose problem was accepted', () => {
    const entries = [{problems: ['outdated']}];

    expect(filterDeliverableEntries(entries, ['outdated'])).toEqual(entries);
  });

  test('leaves out a retaken photo although its problem was accepted', () => {
    const projectData = buildPhotographedProject({
      photos: [{mode: 'standard'}],
    });
    const [newPhoto] = addPointPhotoRecords(projectData);

    const entries = filterDeliverableEntries(listDeliveryEntries(projectData), [
      'standardSize',
    ]);

    expect(entries.map(entry => entry.photo)).toEqual([newPhoto]);
  });

  test('keeps a station photo for its other points once the changed one is retaken', () => {
    const projectData = buildProjectData({
      items: [{points: [POINT]}, {points: [POINT]}],
    });
    const stationEntries = projectData.items.map(item => ({
      item,
      point: item.points[0],
    }));
    addPhotoRecord(projectData, {id: 'station', entries: stationEntries});
    stationEntries[1].point.actualValue = '497';
    addPhotoRecord(projectData, {id: 'retake', entries: [stationEntries[1]]});

    const entries = filterDeliverableEntries(listDeliveryEntries(projectData));

    expect(entries.map(({photo}) => photo.id)).toEqual(['station', 'retake']);
  });

  test('never keeps an altered photo', () => {
    const entries = [{problems: ['altered']}];

    expect(filterDeliverableEntries(entries, ['altered'])).toEqual([]);
  });
});
