import {
  compareDecimals,
  isNegative,
  isZero,
  negateDecimal,
  roundDecimal,
} from './decimals.js';
import {
  convertToDifferenceUnit,
  formatUnit,
  getDifferenceUnit,
  getUnitPrecision,
} from './units.js';

const MINUS_SIGN = '−';

const STANDARD_TEXTS = {
  en: {
    atLeastDesign: '≥ design',
    atMostDesign: '≤ design',
    formatAtLeast: bound => `≥ ${bound}`,
    formatAtMost: bound => `≤ ${bound}`,
    formatRange: (minimum, maximum) => `${minimum} to ${maximum}`,
  },
  ja: {
    atLeastDesign: '設計値以上',
    atMostDesign: '設計値以下',
    formatAtLeast: bound => `${bound} 以上`,
    formatAtMost: bound => `${bound} 以下`,
    formatRange: (minimum, maximum) => `${minimum}～${maximum}`,
  },
};

/** Writes a decimal with a typographic minus. Null gives an empty text. */
export function formatValue(value) {
  return (value ?? '').replace('-', MINUS_SIGN);
}

/** Appends the unit's symbol: `12 mm`, but `12°`. */
export function appendUnit(text, unit) {
  const separator = unit === 'deg' ? '' : ' ';
  return `${text}${separator}${formatUnit(unit)}`;
}

function formatBound(bound) {
  return isNegative(bound) || isZero(bound) ? formatValue(bound) : `+${bound}`;
}

/**
 * Writes `difference`, given in `item.unit`, in the difference unit: `+6`, `−4`
 * or `±0`. Null gives an empty text. A mean takes `extraDecimalPlaces: 1`.
 */
export function formatDifference(
  item,
  difference,
  {extraDecimalPlaces = 0} = {},
) {
  if (difference === null) {
    return '';
  }
  const value = roundDecimal(
    convertToDifferenceUnit(item, difference),
    getUnitPrecision(getDifferenceUnit(item)) + extraDecimalPlaces,
  );
  return isZero(value) ? `±${value}` : formatBound(value);
}

/** Writes the item's tolerance in its difference unit, or returns null without bounds. */
export function formatStandard(item, language, {hasUnit = true} = {}) {
  const texts = STANDARD_TEXTS[language];
  const minimum = convertToDifferenceUnit(item, item.standardMin);
  const maximum = convertToDifferenceUnit(item, item.standardMax);
  const addUnit = text =>
    hasUnit ? appendUnit(text, getDifferenceUnit(item)) : text;

  if (minimum === null && maximum === null) {
    return null;
  }
  if (maximum === null) {
    return isZero(minimum)
      ? texts.atLeastDesign
      : texts.formatAtLeast(addUnit(formatBound(minimum)));
  }
  if (minimum === null) {
    return isZero(maximum)
      ? texts.atMostDesign
      : texts.formatAtMost(addUnit(formatBound(maximum)));
  }
  if (compareDecimals(negateDecimal(minimum), maximum) === 0) {
    return addUnit(`±${maximum}`);
  }
  return addUnit(texts.formatRange(formatBound(minimum), formatBound(maximum)));
}
