import {readFileSync} from 'node:fs';

import {groupBy} from '@sokuten/core';
import Papa from 'papaparse';

// One day on a 400 m road. The expected differences, results and statistics
// were calculated with Python's decimal and statistics modules, not with core.

const CSV_URL = new URL('../fixtures/subbaseSurvey.csv', import.meta.url);
const {data: rows} = Papa.parse(readFileSync(CSV_URL, 'utf8'), {
  header: true,
  skipEmptyLines: true,
});

/** `statistics` is in the order of the report form's columns. */
export const SUBBASE_ITEMS = [
  {
    fields: {
      name: 'Elevation',
      unit: 'm',
      differenceUnit: 'mm',
      standardMin: '-0.040',
      standardMax: '0.040',
    },
    statistics: {
      count: 21,
      mean: '+1.6',
      maximum: '+40',
      minimum: '−46',
      mode: '+6',
      standardDeviation: '19.7',
      within50PercentCount: 16,
      within80PercentCount: 18,
    },
  },
  {
    fields: {name: 'Thickness', unit: 'mm', standardMin: '-45'},
    statistics: {
      count: 21,
      mean: '−4.2',
      maximum: '+14',
      minimum: '−45',
      mode: '−4',
      standardDeviation: '15.2',
      within50PercentCount: 18,
      within80PercentCount: 19,
    },
  },
  {
    fields: {name: 'Width', unit: 'mm', standardMin: '-50'},
    statistics: {
      count: 21,
      mean: '+5.8',
      maximum: '+60',
      minimum: '−62',
      mode: '+12',
      standardDeviation: '28.4',
      within50PercentCount: 18,
      within80PercentCount: 19,
    },
  },
];

/** `points` is in item order, and each point's fields are in the order of the report form's columns. */
export const SUBBASE_STATIONS = [...groupBy(rows, row => row.station)].map(
  ([label, stationRows]) => ({
    label,
    points: stationRows.map(
      ({designValue, actualValue, difference, result}) => ({
        designValue,
        actualValue,
        difference,
        result,
      }),
    ),
  }),
);

/** The design values as a spreadsheet puts them on the clipboard. */
export function formatDesignTable() {
  const fields = ['Point', ...SUBBASE_ITEMS.map(item => item.fields.name)];
  const data = SUBBASE_STATIONS.map(({label, points}) => [
    label,
    ...points.map(point => point.designValue),
  ]);
  return Papa.unparse({fields, data}, {delimiter: '\t'});
}
