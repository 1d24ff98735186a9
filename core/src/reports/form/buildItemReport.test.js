import {buildReport} from '../../../../test/helpers/buildReport.js';

test('rounds the mean and the standard deviation to one more decimal than a difference', () => {
  const {statistics} = buildReport({differences: [-4, 6, -22, 35]});

  expect(statistics).toEqual({
    measuredPointCount: {value: '4', text: '4'},
    mean: {value: '3.8', text: '+3.8'},
    maximum: {value: '35', text: '+35'},
    minimum: {value: '-22', text: '−22'},
    mode: {value: '-4', text: '−4'},
    standardDeviation: {value: '23.8', text: '23.8'},
    within50PercentCount: {value: '2', text: '2'},
    within80PercentCount: {value: '3', text: '3'},
  });
});

test('leaves the standard deviation of one point blank', () => {
  const {statistics} = buildReport({differences: [6]});

  expect(statistics.standardDeviation).toEqual({value: null, text: ''});
});

test('gives the differences of values in m in mm', () => {
  const {rows} = buildReport({
    unit: 'm',
    differenceUnit: 'mm',
    points: [{designValue: '12.345', actualValue: '12.351'}],
  });

  expect(rows[0].difference).toEqual({value: '6', text: '+6'});
});

test('scales the tolerance lines of a one-sided standard', () => {
  const {toleranceLines} = buildReport({standardMin: '-7', standardMax: null});

  expect(toleranceLines.map(line => line.value)).toEqual([-7, -5.6, -3.5]);
});
