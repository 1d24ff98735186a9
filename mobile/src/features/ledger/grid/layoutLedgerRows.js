import {weakMapMemoize} from '@reduxjs/toolkit';

import {LEDGER_FILTERS} from '../../../store/photos/ledgerSelectors.js';

function listItemRows(item, entries, columnCount) {
  if (entries.length === 0) {
    return [];
  }
  const rows = [{type: 'item', key: item.id, item, entries}];
  for (let index = 0; index < entries.length; index += columnCount) {
    rows.push({
      type: 'photos',
      key: `${item.id}/${index}`,
      entries: entries.slice(index, index + columnCount),
    });
  }
  return rows;
}

// An unchanged section keeps its row objects, so its tiles do not render again.
const listSectionRows = weakMapMemoize(
  ({workType, groups}, filter, columnCount) => {
    const itemRows = groups.flatMap(({item, entries}) =>
      listItemRows(item, entries.filter(LEDGER_FILTERS[filter]), columnCount),
    );
    if (itemRows.length === 0) {
      return [];
    }
    return [{type: 'workType', key: workType.id, workType}, ...itemRows];
  },
);

/**
 * Flattens the entries of ledger `sections` under `filter` into `{rows, offsets}`.
 * A row's `type` is a key of `heights`: 'workType', 'item' or 'photos'.
 * `offsets` lets the list scroll to any row without measuring.
 */
export function layoutLedgerRows({sections, filter, columnCount, heights}) {
  const rows = sections.flatMap(section =>
    listSectionRows(section, filter, columnCount),
  );
  const offsets = [];
  let offset = 0;
  for (const row of rows) {
    offsets.push(offset);
    offset += heights[row.type];
  }
  return {rows, offsets};
}
