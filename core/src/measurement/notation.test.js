import {formatDifference, formatStandard} from './notation.js';
import {convertFromDifferenceUnit} from './units.js';

test.each([
  ['mm', 'mm', '12', '+12'],
  ['mm', 'mm', '-4', '−4'],
  ['mm', 'mm', '0', '±0'],
  ['m', 'm', '-0.050', '−0.050'],
  ['m', 'mm', '0.006', '+6'],
  ['cm', 'mm', '-0.4', '−4'],
  ['m', 'mm', null, ''],
])(
  'formatDifference with unit %s and differenceUnit %s writes %s as %j',
  (unit, differenceUnit, difference, expected) => {
    expect(formatDifference({unit, differenceUnit}, difference)).toBe(expected);
  },
);

test('formatDifference adds extraDecimalPlaces to the precision of the unit', () => {
  const item = {unit: 'm', differenceUnit: 'mm'};

  expect(formatDifference(item, '0.00375', {extraDecimalPlaces: 1})).toBe(
    '+3.8',
  );
});

test.each([
  ['-50', '50', '±50 mm', '±50 mm'],
  ['-30', null, '≥ −30 mm', '−30 mm 以上'],
  [null, '20', '≤ +20 mm', '+20 mm 以下'],
  ['-10', '20', '−10 to +20 mm', '−10～+20 mm'],
  ['0', null, '≥ design', '設計値以上'],
  [null, '0', '≤ design', '設計値以下'],
  [null, null, null, null],
])(
  'formatStandard writes the bounds %s and %s as %s and %s',
  (standardMin, standardMax, english, japanese) => {
    const item = {unit: 'mm', standardMin, standardMax};

    expect(formatStandard(item, 'en')).toBe(english);
    expect(formatStandard(item, 'ja')).toBe(japanese);
  },
);

test('a bound typed in mm is stored in m and shown in mm again', () => {
  const units = {unit: 'm', differenceUnit: 'mm'};

  const standardMin = convertFromDifferenceUnit(units, '-45');

  expect(standardMin).toBe('-0.045');
  expect(formatStandard({...units, standardMin, standardMax: null}, 'en')).toBe(
    '≥ −45 mm',
  );
});
