import {
  buildItem,
  buildProject,
  buildWorkType,
} from '../../../test/helpers/builders.js';
import {buildBlackboardSnapshot} from './snapshot.js';
import {findBuiltInTemplate} from './templates/index.js';

const item = buildItem({
  standardMin: '-10',
  points: [{id: 'point-1', designValue: '500', actualValue: '496'}],
});

function buildSnapshot(options) {
  return buildBlackboardSnapshot({
    project: buildProject(),
    workType: buildWorkType(),
    entries: [{item, point: item.points[0]}],
    template: findBuiltInTemplate('stage-inspection'),
    texts: {},
    language: 'ja',
    ...options,
  });
}

test('holds names and values but no layout', () => {
  expect(buildSnapshot()).toEqual({
    projectName: 'Road Repair',
    contractNo: null,
    contractor: null,
    workTypeName: 'Subbase course',
    pointLabel: 'No.0',
    rows: [
      {
        pointId: 'point-1',
        itemName: 'Width w',
        unit: 'mm',
        differenceUnit: 'mm',
        standardMin: '-10',
        standardMax: null,
        designValue: '500',
        actualValue: '496',
      },
    ],
    manualTexts: [],
  });
});

test('has no point or values for an overview', () => {
  expect(buildSnapshot({entries: [{item, point: null}]})).toMatchObject({
    pointLabel: null,
    rows: [{pointId: null, designValue: null, actualValue: null}],
  });
});

test('keeps a manual text with its label', () => {
  const {manualTexts} = buildSnapshot({texts: {supervisor: '髙橋'}});

  expect(manualTexts).toEqual([
    {key: 'supervisor', label: '監督員', text: '髙橋'},
  ]);
});

test('omits the text of a field that the template lacks', () => {
  expect(buildSnapshot({texts: {witness: '髙橋'}}).manualTexts).toEqual([]);
});

describe('the measurer field', () => {
  const project = buildProject({measurerName: '佐藤'});

  test('starts with the project’s measurer', () => {
    expect(buildSnapshot({project}).manualTexts).toMatchObject([
      {key: 'measurerName', text: '佐藤'},
    ]);
  });

  test('stays empty once it is cleared', () => {
    expect(
      buildSnapshot({project, texts: {measurerName: ''}}).manualTexts,
    ).toEqual([]);
  });
});
