// Reducer helpers for a slice that maps ids to records.

export function putRecords(table, records) {
  for (const record of records) {
    table[record.id] = record;
  }
}

export function putAbsentRecords(table, records) {
  for (const record of records) {
    table[record.id] ??= record;
  }
}

export function removeRecords(table, ids) {
  for (const id of ids) {
    delete table[id];
  }
}

export function reorderRecords(table, orderedIds) {
  orderedIds.forEach((id, index) => {
    table[id].sortOrder = index;
  });
}
