// These queries check no access. Callers pass the id of a result of `findVisibleTransfer`.

const LEDGER_ORDER = 'point_index, taken_at, photo_id';

/** Returns `{workTypes, items, sketches}`, the items without points and photos. */
export async function findOutline(database, transferId) {
  const {rows} = await database.query(
    'SELECT outline FROM transfers WHERE id = $1',
    [transferId],
  );
  return rows[0].outline;
}

/** Returns copies of the outline's `items` with their points. */
export async function loadItemPoints(database, transferId, items) {
  const {rows} = await database.query(
    `SELECT item_id AS "itemId", points FROM transfer_items
     WHERE transfer_id = $1 AND item_id = ANY($2)`,
    [transferId, items.map(item => item.id)],
  );
  const pointsByItemId = new Map(rows.map(row => [row.itemId, row.points]));
  return items.map(item => ({...item, points: pointsByItemId.get(item.id)}));
}

/** Returns a Map from item id to the number of photos listed under that item. */
export async function countPhotosByItem(database, transferId) {
  const {rows} = await database.query(
    `SELECT item_id AS "itemId", count(*)::integer FROM transfer_ledger_entries
     WHERE transfer_id = $1 GROUP BY item_id`,
    [transferId],
  );
  return new Map(rows.map(row => [row.itemId, row.count]));
}

export async function listItemPhotos(
  database,
  transferId,
  {itemIds, limit = null, offset = 0},
) {
  const {rows} = await database.query(
    `SELECT record FROM (
       SELECT * FROM transfer_ledger_entries
       WHERE transfer_id = $1 AND item_id = ANY($2)
       ORDER BY ${LEDGER_ORDER} LIMIT $3 OFFSET $4) AS entries
     JOIN transfer_photos USING (transfer_id, photo_id)
     ORDER BY ${LEDGER_ORDER}`,
    [transferId, itemIds, limit, offset],
  );
  return rows.map(row => row.record);
}

export async function listAlteredPhotos(database, transferId, {limit, offset}) {
  const {rows} = await database.query(
    `SELECT record,
       (SELECT min(taken_at) FROM transfer_ledger_entries
        WHERE transfer_id = $1 AND photo_id = transfer_photos.photo_id) AS taken_at
     FROM transfer_photos WHERE transfer_id = $1 AND tamper_state = 'altered'
     ORDER BY taken_at, photo_id LIMIT $2 OFFSET $3`,
    [transferId, limit, offset],
  );
  return rows.map(row => row.record);
}

export async function listItemPhotoIds(database, transferId, itemId) {
  const {rows} = await database.query(
    `SELECT photo_id AS id FROM transfer_ledger_entries
     WHERE transfer_id = $1 AND item_id = $2 ORDER BY ${LEDGER_ORDER}`,
    [transferId, itemId],
  );
  return rows.map(row => row.id);
}

/** Returns `{record, partId, zipEntry}` or null. `zipEntry` is null when the package lacked the file. */
export async function findPhoto(database, transferId, photoId) {
  const {rows} = await database.query(
    `SELECT record, part_id AS "partId", zip_entry AS "zipEntry"
     FROM transfer_photos WHERE transfer_id = $1 AND photo_id = $2`,
    [transferId, photoId],
  );
  return rows[0] ?? null;
}

/** Returns the zip entries of the files that every part of a transfer repeats. */
export async function findSharedEntries(database, partId) {
  const {rows} = await database.query(
    `SELECT csv_entry AS "csvEntry", sketch_entries AS "sketchEntries"
     FROM transfer_parts WHERE id = $1`,
    [partId],
  );
  return rows[0];
}
