import {listColumnRows} from './listColumnRows.js';
import {parsePointTable} from './parsePointTable.js';

const FIRST_ROW = {label: 'No.0', designValue: '200'};
const ROW_WITHOUT_VALUE = {label: 'No.1', designValue: null};

test.each([
  [
    'omits a station at which only other items are measured',
    'No.1,7000,',
    [FIRST_ROW],
  ],
  [
    'keeps a station that has no values yet',
    'No.1,,',
    [FIRST_ROW, ROW_WITHOUT_VALUE],
  ],
  [
    'keeps the station of an invalid cell',
    'No.1,7000,2OO',
    [FIRST_ROW, ROW_WITHOUT_VALUE],
  ],
])('%s', (_, line, expected) => {
  const table = parsePointTable(`No.0,7000,200\n${line}`);

  expect(listColumnRows(table, 1)).toEqual(expected);
});
