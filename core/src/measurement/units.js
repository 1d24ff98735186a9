import Big from 'big.js';

import {MAX_DECIMAL_PLACES, parseDecimal, roundDecimal} from './decimals.js';

const UNIT_DEFINITIONS = {
  mm: {symbol: 'mm', decimalPlaces: 0, millimeters: 1},
  cm: {symbol: 'cm', decimalPlaces: 1, millimeters: 10},
  m: {symbol: 'm', decimalPlaces: 3, millimeters: 1000},
  m2: {symbol: 'm²', decimalPlaces: 2},
  m3: {symbol: 'm³', decimalPlaces: 3},
  deg: {symbol: '°', decimalPlaces: 2},
  '%': {symbol: '%', decimalPlaces: 2},
};

export const UNITS = Object.keys(UNIT_DEFINITIONS);

function getUnitDefinition(unit) {
  if (!UNITS.includes(unit)) {
    throw new RangeError(`unit "${unit}" is not one of ${UNITS.join(', ')}`);
  }
  return UNIT_DEFINITIONS[unit];
}

export function formatUnit(unit) {
  return getUnitDefinition(unit).symbol;
}

/** The number of decimal places to which a difference in `unit` is rounded. */
export function getUnitPrecision(unit) {
  return getUnitDefinition(unit).decimalPlaces;
}

/** Only lengths convert. A null or undefined unit does not. */
export function canConvertUnit(sourceUnit, targetUnit) {
  return [sourceUnit, targetUnit].every(
    unit => UNIT_DEFINITIONS[unit]?.millimeters !== undefined,
  );
}

/** Keeps the precision of `value` up to MAX_DECIMAL_PLACES. Returns null when the result has too many digits. */
export function convertLength(value, sourceUnit, targetUnit) {
  const factor =
    UNIT_DEFINITIONS[sourceUnit].millimeters /
    UNIT_DEFINITIONS[targetUnit].millimeters;
  const [, fractionDigits = ''] = value.split('.');
  const exactPlaces = fractionDigits.length - Math.round(Math.log10(factor));
  const decimalPlaces = Math.min(Math.max(exactPlaces, 0), MAX_DECIMAL_PLACES);
  const text = roundDecimal(new Big(value).times(factor), decimalPlaces);
  return parseDecimal(text).value ?? null;
}

/** The unit in which the item's differences and bounds are shown and typed. */
export function getDifferenceUnit(item) {
  return item.differenceUnit ?? item.unit;
}

/** Only values in m or cm may have their differences in another unit, mm. */
export function listDifferenceUnits(unit) {
  return unit === 'm' || unit === 'cm' ? ['mm', unit] : [unit];
}

/** Converts `value` exactly from `item.unit` to the difference unit. Null stays null. */
export function convertToDifferenceUnit(item, value) {
  if (value === null || getDifferenceUnit(item) === item.unit) {
    return value;
  }
  const {millimeters} = getUnitDefinition(item.unit);
  return new Big(value).times(millimeters).toFixed();
}

/** Converts `value` exactly from the difference unit to `item.unit`. Null stays null. */
export function convertFromDifferenceUnit(item, value) {
  if (value === null || getDifferenceUnit(item) === item.unit) {
    return value;
  }
  const {millimeters, decimalPlaces} = getUnitDefinition(item.unit);
  const [, fractionDigits = ''] = value.split('.');
  return new Big(value)
    .div(millimeters)
    .toFixed(decimalPlaces + fractionDigits.length);
}
