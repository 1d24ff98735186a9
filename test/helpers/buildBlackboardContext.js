import {buildBlackboardSnapshot, getTableRowCount} from '@sokuten/core';

import {buildProjectData} from './builders.js';
import {loadBlackboardFont} from './loadBlackboardFont.js';

const LONG_JAPANESE_TEXT =
  '令和八年度一般国道十八号上田篠ノ井バイパス道路改良（その２）及び千曲川橋梁下部工・函渠工・排水構造物設置並びに交通安全施設整備に伴う舗装修繕工事（第二工区夜間）';

const SHORT_ITEMS = [
  {
    name: 'Width w',
    standardMin: '-50',
    points: [{designValue: '7000', actualValue: '7012'}],
  },
  {
    name: 'Elevation ▽',
    unit: 'm',
    differenceUnit: 'mm',
    standardMin: '-0.040',
    standardMax: '0.040',
    points: [{designValue: '12.345', actualValue: '12.351'}],
  },
  {
    name: 'Thickness t',
    standardMin: '-45',
    points: [{designValue: '200', actualValue: '196'}],
  },
];

/** The two extremes of what a board has to hold. */
export const BLACKBOARD_SAMPLES = {
  shortEnglish: {
    language: 'en',
    project: {
      name: 'Route 18 Road Repair',
      contractNo: 'R8-0412',
      contractor: 'Example Construction Co.',
    },
    workTypeName: 'Subbase course',
    pointLabel: 'No.3+10',
    manualText: 'Sample',
    items: SHORT_ITEMS,
  },
  longJapanese: {
    language: 'ja',
    project: {
      name: LONG_JAPANESE_TEXT,
      contractNo: LONG_JAPANESE_TEXT,
      contractor: LONG_JAPANESE_TEXT,
    },
    workTypeName: LONG_JAPANESE_TEXT,
    pointLabel: LONG_JAPANESE_TEXT.slice(0, 40),
    manualText: LONG_JAPANESE_TEXT,
    items: [
      {
        name: LONG_JAPANESE_TEXT,
        unit: 'm3',
        standardMin: '-10.5',
        standardMax: '20.5',
        points: [{designValue: '-123456.7891', actualValue: '123456.7891'}],
      },
    ],
  },
};

/** Builds the argument of `layoutBlackboard`, with every field and table row of `template` filled. */
export function buildBlackboardContext({
  template,
  sample = BLACKBOARD_SAMPLES.shortEnglish,
  rowCount = Math.max(1, getTableRowCount(template)),
  sketchGraphic = null,
}) {
  const {language, pointLabel, manualText} = sample;
  const itemFields = Array.from(
    {length: rowCount},
    (_, index) => sample.items[index % sample.items.length],
  );
  const {project, workTypes, items} = buildProjectData({
    project: sample.project,
    workTypes: [{name: sample.workTypeName, items: itemFields}],
  });
  const snapshot = buildBlackboardSnapshot({
    project,
    workType: workTypes[0],
    entries: items.map(item => ({
      item,
      point: {...item.points[0], label: pointLabel},
    })),
    template,
    texts: Object.fromEntries(
      template.fields.map(({key}) => [key, manualText]),
    ),
    language,
  });
  return {
    font: loadBlackboardFont(),
    template,
    snapshot,
    date: '2027-01-08',
    language,
    sketchGraphic,
  };
}
