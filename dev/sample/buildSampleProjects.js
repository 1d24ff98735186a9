import dayjs from 'dayjs';

import {buildProjectData} from '../../test/helpers/builders.js';
import {SAMPLE_TEXTS} from './sampleTexts.js';

const STATION_COUNT = 21;
const MILLIMETERS_PER_METER = 1000;
const PASSING_DIFFERENCES_MM = [
  3, 0, -6, -4, 8, 5, -2, 11, -9, 4, 1, -12, 7, 2, -3, 9, -7, 0, 6, -5, 4,
];

/** Points No.0 to No.20, with the ids `<item id>-<index>`. Those past `differencesMm` are unmeasured. */
function buildItemFields({designMm, gradientMm = 0, differencesMm, ...item}) {
  const formatMm = value =>
    item.unit === 'm'
      ? (value / MILLIMETERS_PER_METER).toFixed(3)
      : String(value);
  const points = Array.from({length: STATION_COUNT}, (_, index) => {
    const pointDesignMm = designMm + gradientMm * index;
    return {
      id: `${item.id}-${index}`,
      designValue: formatMm(pointDesignMm),
      actualValue:
        index < differencesMm.length
          ? formatMm(pointDesignMm + differencesMm[index])
          : null,
    };
  });
  return {...item, points};
}

function buildRoadProject(texts) {
  const updatedAt = dayjs().toISOString();
  const elevation = {
    name: texts.elevation,
    unit: 'm',
    differenceUnit: 'mm',
    gradientMm: 40,
  };
  const subbaseItems = [
    {
      ...elevation,
      id: 'elevation',
      sketchId: 'subbase-course',
      standardMin: '-0.04',
      standardMax: '0.04',
      designMm: 12225,
      differencesMm: [6, -8, 12, 6, -14, 18, 9, -46, -5, 22, 8, -2],
    },
    {
      id: 'width',
      sketchId: 'subbase-course',
      name: texts.width,
      standardMin: '-50',
      designMm: 7000,
      differencesMm: [8, -4, -62, 12],
      updatedAt,
      lastEntry: {pointId: 'width-3', mode: 'sheet', enteredAt: updatedAt},
    },
    {
      id: 'thickness',
      sketchId: 'subbase-course',
      name: texts.thickness,
      standardMin: '-45',
      designMm: 200,
      differencesMm: PASSING_DIFFERENCES_MM,
    },
  ];
  const ditchItems = [
    {
      ...elevation,
      id: 'ditch-elevation',
      sketchId: 'u-shaped-ditch',
      standardMin: '-0.03',
      standardMax: '0.03',
      designMm: 11800,
      differencesMm: PASSING_DIFFERENCES_MM.slice(4),
    },
    {
      id: 'ditch-height',
      sketchId: 'u-shaped-ditch',
      name: texts.height,
      standardMin: '-30',
      designMm: 600,
      differencesMm: [],
    },
  ];
  return buildProjectData({
    project: {
      id: 'road',
      name: texts.road,
      contractNo: 'R8-0412',
      contractor: texts.contractor,
      measurerName: texts.measurerName,
      startDate: '2026-10-01',
    },
    workTypes: [
      {
        id: 'subbase',
        name: texts.subbase,
        items: subbaseItems.map(buildItemFields),
      },
      {id: 'ditch', name: texts.ditch, items: ditchItems.map(buildItemFields)},
    ],
  });
}

function buildSmallProject({
  id,
  name,
  workTypeName,
  itemName,
  sketchId,
  measuredCount,
  ageInDays,
}) {
  const updatedAt = dayjs().subtract(ageInDays, 'day').toISOString();
  const item = buildItemFields({
    id: `${id}-item`,
    sketchId,
    name: itemName,
    standardMin: '-50',
    designMm: 2400,
    differencesMm: PASSING_DIFFERENCES_MM.slice(0, measuredCount),
    updatedAt,
  });
  return buildProjectData({
    project: {id, name, createdAt: updatedAt},
    workTypes: [{id: `${id}-work`, name: workTypeName, items: [item]}],
  });
}

/** `textSetName` is 'en', 'ja' or 'long'. */
export function buildSampleProjects(textSetName) {
  const texts = SAMPLE_TEXTS[textSetName];
  return [
    buildRoadProject(texts),
    buildSmallProject({
      id: 'revetment',
      sketchId: 'gravity-wall',
      name: texts.revetment,
      workTypeName: texts.blocks,
      itemName: texts.slopeLength,
      measuredCount: 7,
      ageInDays: 1,
    }),
    buildSmallProject({
      id: 'drainage',
      sketchId: 'u-shaped-ditch',
      name: texts.drainage,
      workTypeName: texts.ditch,
      itemName: texts.height,
      measuredCount: STATION_COUNT,
      ageInDays: 5,
    }),
  ];
}
