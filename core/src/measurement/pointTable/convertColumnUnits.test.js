import {convertColumnUnits} from './convertColumnUnits.js';

test.each([
  ['7.000', 'Width (m)', 'mm', '7000'],
  ['7.5', 'Width (m)', 'mm', '7500'],
  ['-0.0125', 'Width (m)', 'cm', '-1.25'],
  ['7000', 'Width (mm)', 'm', '7.000'],
  ['7000.25', 'Width (mm)', 'm', '7.0003'],
  ['7.50', 'Width (m)', 'm', '7.50'],
  ['7000', 'Width', 'm', '7000'],
  ['7.5', 'Area (m2)', 'm', '7.5'],
  ['9999999999999', 'Width (m)', 'mm', null],
  [null, 'Width (m)', 'mm', null],
])('%s under %j is in %s %s', (value, columnName, unit, expected) => {
  const table = {columnNames: [columnName], rows: [{designValues: [value]}]};

  expect(convertColumnUnits(table, [unit]).rows).toEqual([
    {designValues: [expected]},
  ]);
});
