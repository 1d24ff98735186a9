import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import {convertToHalfWidth} from '../decimals.js';

// A cell of a tab-separated table may hold the other two, and one of a semicolon-separated table a comma.
const DELIMITERS_BY_PRIORITY = ['\t', ';', ',', '，', '、'];
const SAMPLE_LINE_COUNT = 100;
const ZERO_WIDTH_CHARACTERS = /[\u200b\u200e\u200f\u2060\ufeff]/g;
const TEXT_FORMULA = /^="(.*)"$/;
// Japanese Excel's number formats write a negative as ▲ 0.425 or △ 0.425.
const TRIANGLE_MINUS = /^[▲△] ?(?=[\d.,]+$)/;

/** Decodes a file as a spreadsheet saves it: Shift_JIS, UTF-8 or UTF-16. */
export function decodeTableFile(bytes) {
  return Encoding.convert(bytes, {to: 'UNICODE', from: 'AUTO', type: 'string'});
}

function cleanCell(cell) {
  return convertToHalfWidth(cell)
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TRIANGLE_MINUS, '-')
    .replace(TEXT_FORMULA, '$1');
}

function countSplitRows(text, delimiter) {
  const {data} = Papa.parse(text, {delimiter, preview: SAMPLE_LINE_COUNT});
  const isSplit = cells => cells.filter(cell => cell.trim() !== '').length > 1;
  return data.filter(isSplit).length;
}

/** Papa's own guess prefers the comma for `No.1;3,200`, and fails under a title row. */
function detectDelimiter(text) {
  const rowCounts = DELIMITERS_BY_PRIORITY.map(delimiter =>
    countSplitRows(text, delimiter),
  );
  const threshold = Math.max(...rowCounts) / 2;
  return DELIMITERS_BY_PRIORITY.find(
    (_, index) => rowCounts[index] > threshold,
  );
}

/**
 * Splits `text` into its non-empty `rows`, each `{rowNumber, cells}` with the
 * number that a spreadsheet shows. `malformedRowNumber` is the first row with an
 * unbalanced quotation mark, or null.
 */
export function splitTable(text) {
  const normalizedText = text.replace(/\r+\n?/g, '\n');
  const delimiter = detectDelimiter(normalizedText) ?? ',';
  const {data, errors} = Papa.parse(normalizedText, {delimiter, newline: '\n'});
  const rows = data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cleanCell),
    }))
    .filter(row => row.cells.some(cell => cell !== ''));
  const malformedRowNumber = errors.length > 0 ? errors[0].row + 1 : null;
  return {delimiter, rows, malformedRowNumber};
}
