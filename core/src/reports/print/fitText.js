import {parseLabel} from '../../measurement/labels.js';

const TRAILING_NON_DIGITS = /[^\d０-９]+$/;
const FULL_WIDTH_CHARACTER = /[^\u0020-\u04ff\u2212\uff61-\uff9f]/gu;
// Two lines of the smaller type hold this many times the cell's capacity.
const LONG_TEXT_RATIO = 2.4;

/** The width of `text` in half-width characters. */
export function measureTextWidth(text) {
  return text.replace(FULL_WIDTH_CHARACTER, '  ').length;
}

/**
 * Returns `{text, sizeClass}` for a cell that holds `capacity` half-width
 * characters. A longer text is set smaller and wrapped, never cut.
 */
export function fitText(text, capacity) {
  const width = measureTextWidth(text);
  if (width <= capacity) {
    return {text, sizeClass: ''};
  }
  return {
    text,
    sizeClass: width <= capacity * LONG_TEXT_RATIO ? 'long' : 'very-long',
  };
}

/** Returns `{text, sizePercent}`. A number wider than `capacity` is set smaller, never wrapped. */
export function fitNumber(text, capacity) {
  const scale = Math.min(capacity / text.length, 1);
  return {text, sizePercent: Math.floor(scale * 100)};
}

function truncateStart(text, capacity) {
  if (measureTextWidth(text) <= capacity) {
    return text;
  }
  const characters = Array.from(text);
  while (measureTextWidth(`…${characters.join('')}`) > capacity) {
    characters.shift();
  }
  return `…${characters.join('')}`;
}

/** Keeps the part of a label wider than `capacity` in which a series differs: its station, or else its end. */
export function shortenLabel(label, capacity) {
  const isLongStation =
    measureTextWidth(label) > capacity && parseLabel(label).isChainage;
  const text = isLongStation ? label.replace(TRAILING_NON_DIGITS, '') : label;
  return truncateStart(text, capacity);
}
