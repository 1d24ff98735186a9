import {generateLabels, suggestNextPoint} from './labelSeries.js';

test.each([
  [{firstNumber: 0, lastNumber: 3, step: 1}, 'No.0 No.1 No.2 No.3'],
  [{firstNumber: 0, lastNumber: 5, step: 2}, 'No.0 No.2 No.4 No.5'],
  [{firstNumber: 4, lastNumber: 4, step: 1}, 'No.4'],
  [
    {firstNumber: 0, lastNumber: 2, step: 1, offset: '10'},
    'No.0 No.0+10 No.1 No.1+10 No.2',
  ],
])('generateLabels turns %j into %s', (series, expected) => {
  expect(generateLabels({prefix: 'No.', ...series}).join(' ')).toBe(expected);
});

describe('suggestNextPoint', () => {
  test.each([
    [[], 'No.0'],
    [['No.4'], 'No.5'],
    [['No.0', 'No.2'], 'No.4'],
    [['No.9', 'No.8'], 'No.7'],
    [['No.2', 'No.3', 'No.3+10'], 'No.4'],
    [['No.3', 'BC1'], 'No.4'],
    [['P-08', 'P-09'], 'P-10'],
    [['KA2-1'], 'KA2-2'],
    [['１号桝'], '2号桝'],
    [['起点'], ''],
    [['No.3', 'No.1', 'No.2'], ''],
  ])('follows %j with %j', (labels, expected) => {
    const points = labels.map(label => ({label, designValue: null}));

    expect(suggestNextPoint(points).label).toBe(expected);
  });

  test('repeats the latest design value', () => {
    const points = [
      {label: 'No.0', designValue: '6500'},
      {label: 'No.1', designValue: '7000'},
      {label: 'No.2', designValue: null},
    ];

    expect(suggestNextPoint(points).designValue).toBe('7000');
  });
});
