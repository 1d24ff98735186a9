/**
 * Lists one column of a parsed `table` as the rows of `mergePoints`. An empty
 * cell beside filled ones means that the item is not measured at that station,
 * so it gives no row. An invalid cell gives a row without a design value.
 */
export function listColumnRows({rows, errors}, columnIndex) {
  const invalidLabels = new Set(
    errors
      .filter(error => error.columnIndex === columnIndex)
      .map(error => error.label),
  );
  return rows
    .filter(
      ({label, designValues}) =>
        designValues[columnIndex] !== null ||
        invalidLabels.has(label) ||
        designValues.every(value => value === null),
    )
    .map(({label, designValues}) => ({
      label,
      designValue: designValues[columnIndex],
    }));
}
