import Papa from 'papaparse';

import {buildProjectData} from '../../../../test/helpers/builders.js';
import {formatMeasurementCsv} from './formatMeasurementCsv.js';

const TOLERANCE = {standardMin: '-10', standardMax: '10'};

function formatCsv(fields, language = 'en') {
  return formatMeasurementCsv({...buildProjectData(fields), language});
}

function formatPointCsv(point, item = TOLERANCE) {
  return formatCsv({items: [{...item, points: [point]}]});
}

function parseRecords(csv) {
  return Papa.parse(csv, {header: true, delimiter: ','}).data;
}

test('starts with one BOM and the eleven columns', () => {
  expect(formatCsv({})).toBe(
    '\uFEFFproject,work type,item,point,unit,standard min,standard max,design,actual,difference,judgement',
  );
});

test('writes the header and the judgement in Japanese', () => {
  const items = [
    {...TOLERANCE, points: [{designValue: '500', actualValue: '480'}]},
  ];

  const [record] = parseRecords(formatCsv({items}, 'ja'));

  expect(record).toMatchObject({測点: 'No.0', 差: '-20', 判定: '不合格'});
});

test('writes numbers unquoted, with an ASCII minus', () => {
  const csv = formatPointCsv({designValue: '500', actualValue: '496'});

  expect(csv.split('\r\n')[1]).toBe(
    'Road Repair,Subbase course,Width w,No.0,mm,-10,10,500,496,-4,pass',
  );
});

test('keeps bounds and differences in the unit of the values', () => {
  const csv = formatPointCsv(
    {designValue: '3.200', actualValue: '3.150'},
    {unit: 'm', differenceUnit: 'mm', standardMin: '-0.050'},
  );

  expect(csv).toContain(',m,-0.050,,3.200,3.150,-0.050,pass');
});

test('leaves the cells of an unmeasured point empty', () => {
  expect(formatPointCsv({designValue: '500'})).toContain(',500,,,pending');
});

test('keeps the exact text of a name with a comma, quotes and rare characters', () => {
  const name = '髙橋,"①"工区';

  const csv = formatCsv({project: {name}, items: [{points: [{}]}]});

  expect(parseRecords(csv)[0].project).toBe(name);
});

test('orders rows by work type, then item', () => {
  const projectData = buildProjectData({
    workTypes: [
      {
        items: [
          {name: 'A', points: [{}]},
          {name: 'B', points: [{}]},
        ],
      },
      {items: [{name: 'C', points: [{}]}]},
    ],
  });
  projectData.items.reverse();

  const records = parseRecords(
    formatMeasurementCsv({...projectData, language: 'en'}),
  );

  expect(records.map(record => record.item)).toEqual(['A', 'B', 'C']);
});

test('orders the points of an item by sortOrder', () => {
  const projectData = buildProjectData({items: [{points: [{}, {}]}]});
  projectData.items[0].points.reverse();

  const records = parseRecords(formatMeasurementCsv(projectData));

  expect(records.map(record => record.point)).toEqual(['No.0', 'No.1']);
});

describe('a label', () => {
  function getLabelField(label) {
    return parseRecords(formatPointCsv({label}))[0].point;
  }

  test.each([
    '1-2',
    '0012',
    '+10',
    '１－２',
    '1/2',
    '1E5',
    '10:30',
    '(3)',
    '7,000',
    'Mar-1',
    '1月2日',
    'R8.1.8',
    'TRUE',
  ])('%s, which a spreadsheet would convert, is a string literal', label => {
    expect(getLabelField(label)).toBe(`="${label}"`);
  });

  test.each([
    '=1+1',
    '＝1+1',
    ' =1+1',
    '\t=1+1',
    '@SUM(A1)',
    '-A1',
    '+1"&A1&"',
  ])('%j, which starts like a formula, gets an apostrophe', label => {
    expect(getLabelField(label)).toBe(`'${label}`);
  });

  test.each(['No.3+10', 'BC1', 'KA2-1', 'No.1+5.500', '起点'])(
    '%s is unchanged',
    label => {
      expect(getLabelField(label)).toBe(label);
    },
  );
});
