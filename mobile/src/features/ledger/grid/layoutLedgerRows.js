/**
 * Flattens ledger `groups` into the rows of one list, keeping the entries that
 * `isIncluded`. A row's `type` is 'workType', 'item' or 'photos'. Each has the
 * `length` that `heights` gives its type and its `offset`, so that the list can
 * jump to any row without measuring.
 */
export function layoutLedgerRows({groups, isIncluded, columnCount, heights}) {
  const rows = [];
  let offset = 0;
  function addRow(row) {
    const length = heights[row.type];
    rows.push({...row, index: rows.length, length, offset});
    offset += length;
  }

  let previousWorkType = null;
  for (const {workType, item, entries: allEntries} of groups) {
    const entries = allEntries.filter(isIncluded);
    if (entries.length === 0) {
      continue;
    }
    if (workType !== previousWorkType) {
      addRow({type: 'workType', key: workType.id, workType});
      previousWorkType = workType;
    }
    addRow({type: 'item', key: item.id, item, entries});
    for (let index = 0; index < entries.length; index += columnCount) {
      addRow({
        type: 'photos',
        key: `${item.id}/${index}`,
        entries: entries.slice(index, index + columnCount),
      });
    }
  }
  return rows;
}
