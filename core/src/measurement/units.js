import Big from 'big.js';

const UNIT_DEFINITIONS = {
  mm: {symbol: 'mm', decimalPlaces: 0},
  cm: {symbol: 'cm', decimalPlaces: 1, millimeters: 10},
  m: {symbol: 'm', decimalPlaces: 3, millimeters: 1000},
  m2: {symbol: 'm²', decimalPlaces: 2},
  m3: {symbol: 'm³', decimalPlaces: 3},
  deg: {symbol: '°', decimalPlaces: 2},
  '%': {symbol: '%', decimalPlaces: 2},
};

export const UNITS = Object.keys(UNIT_DEFINITIONS);

export function formatUnit(unit) {
  return UNIT_DEFINITIONS[unit].symbol;
}

/** The number of decimal places to which a difference in `unit` is rounded. */
export function getUnitPrecision(unit) {
  return UNIT_DEFINITIONS[unit].decimalPlaces;
}

/** The unit in which the item's differences and bounds are shown and typed. */
export function getDifferenceUnit(item) {
  return item.differenceUnit ?? item.unit;
}

/** Converts `value` exactly from `item.unit` to the difference unit. Null stays null. */
export function convertToDifferenceUnit(item, value) {
  if (value === null || getDifferenceUnit(item) === item.unit) {
    return value;
  }
  const {millimeters} = UNIT_DEFINITIONS[item.unit];
  return new Big(value).times(millimeters).toFixed();
}

/** Converts `value` exactly from the difference unit to `item.unit`. Null stays null. */
export function convertFromDifferenceUnit(item, value) {
  if (value === null || getDifferenceUnit(item) === item.unit) {
    return value;
  }
  const {millimeters, decimalPlaces} = UNIT_DEFINITIONS[item.unit];
  const [, fractionDigits = ''] = value.split('.');
  return new Big(value)
    .div(millimeters)
    .toFixed(decimalPlaces + fractionDigits.length);
}
