/** Prefixes the cell reference `range` with its quoted sheet name. */
export function formatSheetReference(sheetName, range) {
  return `'${sheetName.replaceAll("'", "''")}'!${range}`;
}
