import fc from 'fast-check';

import differenceCases from '../../../test/fixtures/differenceCases.json';
import {parseDecimal} from './decimals.js';
import {
  evaluatePoint,
  getPendingReason,
  isOutlier,
  isPassedByRounding,
} from './evaluation.js';
import {formatValue} from './notation.js';

test.each(differenceCases)(
  '$actualValue against $designValue $unit is $expectedDifference, $expectedJudgement',
  ({expectedDifference, expectedJudgement, ...fields}) => {
    expect(evaluatePoint(fields, fields)).toEqual({
      difference: expectedDifference,
      judgement: expectedJudgement,
    });
  },
);

test('leaves a point pending when the item has no bound', () => {
  const item = {unit: 'mm', standardMin: null, standardMax: null};

  const result = evaluatePoint(item, {designValue: '500', actualValue: '500'});

  expect(result).toEqual({difference: '0', judgement: 'pending'});
});

test('leaves a point pending when its actual value is an empty text', () => {
  const item = {unit: 'mm', standardMin: '-10'};

  const result = evaluatePoint(item, {designValue: '500', actualValue: ''});

  expect(result).toEqual({difference: null, judgement: 'pending'});
});

test('names an unknown unit', () => {
  const point = {designValue: '500', actualValue: '496'};

  expect(() => evaluatePoint({unit: 'km'}, point)).toThrow('unit "km"');
});

test.each([
  ['noActual', '-10', '500', null],
  ['noDesign', '-10', null, '496'],
  ['noStandard', null, '500', '496'],
  [null, '-10', '500', '496'],
])(
  'getPendingReason is %s for standardMin %s, design %s and actual %s',
  (expected, standardMin, designValue, actualValue) => {
    const item = {unit: 'mm', standardMin, standardMax: null};

    expect(getPendingReason(item, {designValue, actualValue})).toBe(expected);
  },
);

test.each([
  ['31.50', '-0.050', null, true],
  ['3.650', '-0.050', null, false],
  ['3.651', '-0.050', null, true],
  ['3.651', '-0.010', '0.100', false],
  ['31.50', '0', null, false],
  ['3.350', '0', '0.010', true],
])(
  'isOutlier for %s against 3.150 m with bounds %s and %s is %s',
  (actualValue, standardMin, standardMax, expected) => {
    const item = {unit: 'm', standardMin, standardMax};

    expect(isOutlier(item, {designValue: '3.150', actualValue})).toBe(expected);
  },
);

// The reference model counts ten-thousandths in BigInt, independently of big.js.
describe('decimal properties', () => {
  const RUN_OPTIONS = {seed: 20270108, numRuns: 2000};
  const PRECISIONS = {mm: 0, cm: 1, m: 3, m2: 2, m3: 3, deg: 2, '%': 2};
  const anyUnit = fc.constantFrom(...Object.keys(PRECISIONS));
  const anyValue = fc.bigInt({min: -(10n ** 16n), max: 10n ** 16n});
  // Multiples of 5, 50 and so on make ties and values exactly on a bound frequent.
  const anyDeviation = fc
    .tuple(
      fc.bigInt({min: -30n, max: 30n}),
      fc.constantFrom(1n, 5n, 50n, 500n, 5000n),
    )
    .map(([count, size]) => count * size);

  function formatScaled(scaled, decimalPlaces = 4) {
    const digits = String(scaled < 0n ? -scaled : scaled).padStart(5, '0');
    const fraction = digits.slice(-4).slice(0, decimalPlaces);
    const sign = scaled < 0n ? '-' : '';
    return `${sign}${digits.slice(0, -4)}${fraction && '.'}${fraction}`;
  }

  function roundHalfAway(scaled, unit) {
    const step = 10n ** BigInt(4 - PRECISIONS[unit]);
    const half = scaled < 0n ? -step / 2n : step / 2n;
    return ((scaled + half) / step) * step;
  }

  function buildValues(design, deviation) {
    return {
      designValue: formatScaled(design),
      actualValue: formatScaled(design + deviation),
    };
  }

  test('the difference is rounded half away from zero at the precision of the unit', () => {
    fc.assert(
      fc.property(
        anyUnit,
        anyValue,
        anyDeviation,
        (unit, design, deviation) => {
          const {difference} = evaluatePoint(
            {unit},
            buildValues(design, deviation),
          );

          expect(difference).toBe(
            formatScaled(roundHalfAway(deviation, unit), PRECISIONS[unit]),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  test('a point passes exactly when its rounded difference is within the bounds', () => {
    const anyBounds = fc.tuple(anyDeviation, anyDeviation);
    fc.assert(
      fc.property(
        anyUnit,
        anyValue,
        anyDeviation,
        anyBounds,
        (unit, design, deviation, [minimum, maximum]) => {
          const item = {
            unit,
            standardMin: formatScaled(minimum),
            standardMax: formatScaled(maximum),
          };
          const rounded = roundHalfAway(deviation, unit);

          const {judgement} = evaluatePoint(
            item,
            buildValues(design, deviation),
          );

          expect(judgement).toBe(
            minimum <= rounded && rounded <= maximum ? 'pass' : 'fail',
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  test('a displayed value parses back to itself', () => {
    fc.assert(
      fc.property(anyValue, scaled => {
        const value = formatScaled(scaled);

        expect(parseDecimal(formatValue(value))).toEqual({value});
      }),
      RUN_OPTIONS,
    );
  });
});

test.each([
  ['1.1', true],
  ['1.6', false],
  ['0.9', false],
  [null, false],
])(
  'isPassedByRounding for %j mm against at least 1.5 mm is %s',
  (actualValue, expected) => {
    const item = {unit: 'mm', standardMin: '0', standardMax: null};

    expect(isPassedByRounding(item, {designValue: '1.5', actualValue})).toBe(
      expected,
    );
  },
);
