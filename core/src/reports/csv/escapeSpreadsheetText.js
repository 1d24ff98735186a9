const MONTH_NAME =
  /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}/i;
// An optional era or currency sign, then only what numbers, dates and times are written with.
const NUMBER_OR_DATE =
  /^([mtshr$¥\\]|令和|平成|昭和)?[\de +\-−.,/:%()年月日時分秒]+([ap]m?)?$/i;
const BOOLEAN_OR_ERROR = /^(true|false|#[a-z0/]+[!?]?)$/i;
const FORMULA_START = /^(\s*[=+\-−@]|[\t\r\n])/;

/** The patterns admit no quote, so a match is safe inside a formula's string literal. */
function isConvertedBySpreadsheets(text) {
  const isNumberOrDate =
    /\d/.test(text) && NUMBER_OR_DATE.test(text.replace(MONTH_NAME, ''));
  return isNumberOrDate || BOOLEAN_OR_ERROR.test(text);
}

/**
 * Keeps `text` a text when a spreadsheet opens it as a CSV field. `1-2` would
 * become a date and is written `="1-2"`; `=1+1` would run and gets an apostrophe.
 */
export function escapeSpreadsheetText(text) {
  // Japanese Excel converts and runs full-width characters too.
  const halfWidthText = text.normalize('NFKC');
  if (isConvertedBySpreadsheets(halfWidthText)) {
    return `="${text}"`;
  }
  return FORMULA_START.test(halfWidthText) ? `'${text}` : text;
}
