import {strFromU8, unzipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';

import {buildProject} from '../../../../test/helpers/builders.js';
import {buildReport} from '../../../../test/helpers/buildReport.js';
import {buildJpeg} from '../../../../test/helpers/buildSavedPhoto.js';
import {buildReportWorkbook} from './buildReportWorkbook.js';
import {COLUMN_COUNT} from './sheetLayout.js';

function buildWorkbook(reports, options) {
  return buildReportWorkbook({
    project: buildProject(),
    reports,
    language: 'en',
    ...options,
  });
}

async function readSheets(reports) {
  return readExcelFile(Buffer.from(await buildWorkbook(reports)));
}

async function readRowAfter(firstCell, reportFields) {
  const [{data}] = await readSheets([buildReport(reportFields)]);
  const rowIndex = data.findIndex(row => row[0] === firstCell) + 1;
  return data[rowIndex].slice(0, COLUMN_COUNT);
}

async function readPartXml(partName, reports, options) {
  return strFromU8(unzipSync(await buildWorkbook(reports, options))[partName]);
}

test('stores the values of a point as numbers', async () => {
  const row = await readRowAfter('Point', {
    unit: 'm',
    differenceUnit: 'mm',
    standardMin: '-0.040',
    standardMax: '0.040',
    points: [{designValue: '12.660', actualValue: '12.614'}],
  });

  expect(row).toEqual(['No.0', 12.66, 12.614, -46, -40, 40, 'Fail', null]);
});

test('stores the statistics as numbers', async () => {
  const row = await readRowAfter('Points measured', {
    differences: [-4, 6, -22, 35],
  });

  expect(row).toEqual([4, 3.8, 35, -22, -4, 23.8, 2, 3]);
});

test.each(['=1+1', '1-2', '0012', '<a>&"'])(
  'keeps the label %s text',
  async label => {
    const [cell] = await readRowAfter('Point', {points: [{label}]});

    expect(cell).toBe(label);
  },
);

test('gives items of one long name distinct sheet names that Excel accepts', async () => {
  const report = buildReport({
    name: "Width [L/R]: 'kerb' to the edge of the shoulder",
  });

  const sheets = await readSheets([report, report]);

  expect(sheets.map(({sheet}) => sheet)).toEqual([
    '1 Subbase course Width _L_R__ _',
    '2 Subbase course Width _L_R__ _',
  ]);
});

test('charts the cells that hold the differences', async () => {
  const reports = [buildReport({differences: [-4, 6]})];
  const [{data}] = await readSheets(reports);
  const firstRowNumber = data.findIndex(row => row[0] === 'No.0') + 1;

  const chartXml = await readPartXml('xl/charts/chart1.xml', reports);

  expect(chartXml).toContain(`!$D$${firstRowNumber}:$D$${firstRowNumber + 1}`);
});

test('holds the values of the 80% and 50% lines right of the form', async () => {
  const [{data}] = await readSheets([buildReport({differences: [-4]})]);

  expect(data.at(-1).slice(COLUMN_COUNT)).toEqual([null, 32, -32, 20, -20]);
});

test('prints only the columns of the form', async () => {
  const xml = await readPartXml('xl/workbook.xml', [
    buildReport({differences: [-4, 6]}),
  ]);

  expect(xml).toMatch(/Print_Area[^<]*!\$A\$1:\$H\$12</);
});

test('heads each printed page with a project name that contains an ampersand', async () => {
  const project = buildProject({name: 'R&D Road'});

  const xml = await readPartXml('xl/worksheets/sheet1.xml', [buildReport()], {
    project,
  });

  expect(xml).toContain('<oddHeader>&amp;LR&amp;&amp;D Road</oddHeader>');
});

test('embeds the sketch of the item', async () => {
  const jpegBytes = new Uint8Array(buildJpeg({widthPx: 64, heightPx: 48}));

  const workbook = await buildWorkbook([buildReport({sketchId: 'trench'})], {
    sketchJpegs: {trench: jpegBytes},
  });

  expect(Object.values(unzipSync(workbook))).toContainEqual(jpegBytes);
});
