import {calculateStatistics} from './statistics.js';

function summarizeDifferences(
  differences,
  standardMin = '-40',
  standardMax = '40',
) {
  const points = differences.map(actualValue => ({
    designValue: '0',
    actualValue,
  }));
  return calculateStatistics({unit: 'mm', standardMin, standardMax, points});
}

test('summarizes the differences of the measured points', () => {
  expect(summarizeDifferences(['-4', '6', null, '-22', '35'])).toEqual({
    measuredPointCount: 4,
    mean: '3.75',
    maximum: '35',
    minimum: '-22',
    mode: '-4',
    standardDeviation: expect.stringMatching(/^23\.83799488/),
    within50PercentCount: 2,
    within80PercentCount: 3,
  });
});

test.each([
  [['9', '9', '1'], '9'],
  [['-7', '-7', '2', '2'], '2'],
  [['3', '-3'], '-3'],
])('the mode of %j is %s', (differences, expected) => {
  expect(summarizeDifferences(differences).mode).toBe(expected);
});

test('scales a one-sided bound without limiting the other side', () => {
  const statistics = summarizeDifferences(
    ['-3', '-4', '-5', '-6', '90'],
    '-7',
    null,
  );

  expect(statistics).toMatchObject({
    within50PercentCount: 2,
    within80PercentCount: 4,
  });
});

test('has no standard deviation for one point', () => {
  expect(summarizeDifferences(['5']).standardDeviation).toBeNull();
});

test('has no tolerance counts without a bound', () => {
  expect(
    summarizeDifferences(['5'], null, null).within80PercentCount,
  ).toBeNull();
});

test('has no figures without a measured point', () => {
  expect(summarizeDifferences([null])).toMatchObject({
    measuredPointCount: 0,
    mean: null,
    maximum: null,
    mode: null,
  });
});
