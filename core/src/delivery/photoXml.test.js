import {
  addPhotoRecord,
  addPointPhotoRecords,
} from '../../../test/helpers/addPhotoRecords.js';
import {buildProjectData} from '../../../test/helpers/builders.js';
import {validateAgainstDtd} from '../../../test/helpers/validateAgainstDtd.js';
import {listDeliveryEntries} from './deliveryEntries.js';
import {planDelivery} from './deliveryPlan.js';
import {encodePhotoDtd, encodePhotoXml} from './photoXml.js';

const FILE_BYTE_COUNT = 1_000_000;
const SKETCH = {id: 'sketch', title: '下層路盤工'};

function buildPhotographedProject({item, pointCount = 1} = {}) {
  const point = {designValue: '7000', actualValue: '7012'};
  const projectData = buildProjectData({
    workTypes: [
      {
        name: '舗装工',
        middleClassification: 'アスファルト舗装工',
        smallClassification: '下層路盤',
        items: [{name: '幅 w', points: Array(pointCount).fill(point), ...item}],
      },
    ],
  });
  projectData.sketches = [SKETCH];
  addPointPhotoRecords(projectData);
  return projectData;
}

function buildPlan(projectData, capacityByteCount = Infinity) {
  const entries = listDeliveryEntries(projectData);
  const files = [SKETCH, ...entries.map(entry => entry.photo)];
  const byteCountsById = new Map(files.map(({id}) => [id, FILE_BYTE_COUNT]));
  return planDelivery({entries, byteCountsById, capacityByteCount});
}

function readElementTexts(plan, name) {
  const xml = new TextDecoder('shift_jis').decode(encodePhotoXml(plan));
  const matches = xml.matchAll(new RegExp(`<${name}>(.*)</${name}>`, 'g'));
  return Array.from(matches, match => match[1]);
}

describe('DTD validation', () => {
  test.each([
    ['without sketches', {}],
    ['with a sketch', {sketchId: SKETCH.id}],
    ['with markup in a name', {name: '</工種> & <![CDATA[ 表ソ ]]>'}],
  ])('accepts PHOTO.XML %s', (_, item) => {
    const projectData = buildPhotographedProject({item});
    addPhotoRecord(projectData, {entries: [{item: projectData.items[0]}]});

    const result = validateAgainstDtd({
      xmlBytes: encodePhotoXml(buildPlan(projectData)),
      dtdBytes: encodePhotoDtd(),
    });

    expect(result).toBe('valid');
  });

  test('rejects PHOTO.XML that lacks a title', () => {
    const plan = buildPlan(buildPhotographedProject());
    plan.media[0].photoFiles[0].fields.title = null;

    const result = validateAgainstDtd({
      xmlBytes: encodePhotoXml(plan),
      dtdBytes: encodePhotoDtd(),
    });

    expect(result).toContain('写真タイトル');
  });
});

describe('encodePhotoXml', () => {
  test.each([
    ['適用要領基準', '土木202303-01'],
    ['シリアル番号', '1'],
    ['写真ファイル名', 'P0000001.JPG'],
    ['写真区分', '出来形管理写真'],
    ['工種', '舗装工'],
    ['細別', '下層路盤'],
    ['写真タイトル', '幅 w No.0'],
    ['参考図ファイル名', 'D0000001.JPG'],
    ['撮影箇所', 'No.0'],
    ['施工管理値', '幅 w 設計値7000mm 実測値7012mm'],
  ])('writes %s as %s', (name, expected) => {
    const projectData = buildPhotographedProject({item: {sketchId: SKETCH.id}});

    expect(readElementTexts(buildPlan(projectData), name)).toEqual([expected]);
  });

  test('dates a photo taken at 08:30 JST on 8 January the 8th', () => {
    const projectData = buildPhotographedProject();
    projectData.items[0].photos[0].takenAt = '2027-01-08T08:30:00+09:00';

    const dates = readElementTexts(buildPlan(projectData), '撮影年月日');

    expect(dates).toEqual(['2027-01-08']);
  });

  test('names no sketch directory without sketches', () => {
    const plan = buildPlan(buildPhotographedProject());

    expect(readElementTexts(plan, '参考図フォルダ名')).toEqual([]);
  });

  test('flags only the representative photo', () => {
    const projectData = buildPhotographedProject({pointCount: 2});
    projectData.items[0].photos[1].isRepresentative = true;

    const flags = readElementTexts(buildPlan(projectData), '代表写真');

    expect(flags).toEqual(['0', '1']);
  });

  test('does not count an overview as a photo of a point', () => {
    const projectData = buildPhotographedProject();
    addPhotoRecord(projectData, {entries: [{item: projectData.items[0]}]});

    const flags = readElementTexts(buildPlan(projectData), '提出頻度写真');

    expect(flags).toEqual(['0', '1']);
  });
});

describe('planDelivery', () => {
  const capacityByteCount = 2.5 * FILE_BYTE_COUNT;

  test('starts the next medium when a photo does not fit', () => {
    const projectData = buildPhotographedProject({pointCount: 5});

    const plan = buildPlan(projectData, capacityByteCount);

    expect(readElementTexts(plan, 'メディア番号').join()).toBe('1,1,2,2,3');
  });

  test('continues the file numbers on the next medium', () => {
    const projectData = buildPhotographedProject({pointCount: 3});

    const {media} = buildPlan(projectData, capacityByteCount);

    expect(media[1].photoFiles[0].fileName).toBe('P0000003.JPG');
  });

  test('leaves room for the sketches on every medium', () => {
    const projectData = buildPhotographedProject({
      item: {sketchId: SKETCH.id},
      pointCount: 3,
    });

    expect(buildPlan(projectData, capacityByteCount).media).toHaveLength(3);
  });
});
