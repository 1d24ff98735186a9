/**
 * Serializes one sender's uploads and the deletion of that account until the
 * transaction ends. Returns false if the account no longer exists.
 */
export async function lockSender(client, senderId) {
  const {rowCount} = await client.query(
    'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [senderId],
  );
  return rowCount === 1;
}

/** Returns the transfer that `manifest` is a part of, or null for its first part. */
export async function findTransferOfManifest(database, sender, manifest) {
  const {rows} = await database.query(
    `SELECT id, revision, part_count AS "partCount", created_at AS "createdAt"
     FROM transfers
     WHERE sender_id = $1 AND license_id = $2 AND manifest_transfer_id = $3
     FOR UPDATE`,
    [sender.id, sender.licenseId, manifest.transferId],
  );
  return rows[0] ?? null;
}

/** Inserts or updates the transfer of `manifest` and returns its id. */
export async function upsertTransfer(database, sender, manifest) {
  const {project, workTypes, items, sketches} = manifest.projectData;
  const outline = {
    workTypes,
    items: items.map(item => ({...item, points: [], photos: []})),
    sketches,
  };
  const {rows} = await database.query(
    `INSERT INTO transfers (sender_id, license_id, manifest_transfer_id,
       revision, part_count, project, outline, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (sender_id, license_id, manifest_transfer_id) DO UPDATE
     SET revision = $4, part_count = $5, project = $6, outline = $7,
       created_at = $8, received_at = now()
     RETURNING id`,
    [
      sender.id,
      sender.licenseId,
      manifest.transferId,
      manifest.revision,
      manifest.partCount,
      project,
      outline,
      new Date(manifest.createdAt),
    ],
  );
  return rows[0].id;
}

export async function replaceTransferItems(database, transferId, items) {
  await database.query('DELETE FROM transfer_items WHERE transfer_id = $1', [
    transferId,
  ]);
  await database.query(
    `INSERT INTO transfer_items (transfer_id, item_id, points)
     SELECT $1, * FROM unnest($2::text[], $3::json[])`,
    [
      transferId,
      items.map(item => item.id),
      items.map(item => JSON.stringify(item.points)),
    ],
  );
}

export async function listTransferParts(database, transferId) {
  const {rows} = await database.query(
    `SELECT id, part_number AS "partNumber" FROM transfer_parts
     WHERE transfer_id = $1`,
    [transferId],
  );
  return rows;
}

export async function deleteTransferParts(database, partIds) {
  await database.query('DELETE FROM transfer_parts WHERE id = ANY($1)', [
    partIds,
  ]);
}

export async function hasAnyPhoto(database, transferId, photoIds) {
  const {rowCount} = await database.query(
    'SELECT FROM transfer_photos WHERE transfer_id = $1 AND photo_id = ANY($2)',
    [transferId, photoIds],
  );
  return rowCount > 0;
}

async function insertPhotos(database, transferId, {id, photos}) {
  await database.query(
    `INSERT INTO transfer_photos
       (transfer_id, part_id, photo_id, record, tamper_state, zip_entry)
     SELECT $1, $2, * FROM unnest($3::text[], $4::json[], $5::text[], $6::json[])`,
    [
      transferId,
      id,
      photos.map(photo => photo.record.id),
      photos.map(photo => photo.record),
      photos.map(photo => photo.record.tamperState),
      photos.map(photo => photo.zipEntry),
    ],
  );
}

async function insertLedgerEntries(database, transferId, entries) {
  await database.query(
    `INSERT INTO transfer_ledger_entries
       (transfer_id, photo_id, item_id, point_id, point_index, taken_at)
     SELECT $1, * FROM unnest($2::text[], $3::text[], $4::text[], $5::integer[], $6::timestamptz[])`,
    [
      transferId,
      entries.map(entry => entry.photoId),
      entries.map(entry => entry.itemId),
      entries.map(entry => entry.pointId),
      entries.map(entry => entry.pointIndex),
      entries.map(entry => new Date(entry.takenAt)),
    ],
  );
}

/** `part` is the result of `inspectPart` with an `id`. */
export async function insertTransferPart(database, transferId, part) {
  const alteredPhotos = part.photos.filter(
    photo => photo.record.tamperState === 'altered',
  );
  await database.query(
    `INSERT INTO transfer_parts (id, transfer_id, part_number, byte_count,
       photo_count, altered_photo_count, csv_entry, sketch_entries)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      part.id,
      transferId,
      part.manifest.partNumber,
      part.byteCount,
      part.photos.length,
      alteredPhotos.length,
      part.csvEntry,
      part.sketchEntries,
    ],
  );
  await insertPhotos(database, transferId, part);
  await insertLedgerEntries(database, transferId, part.ledgerEntries);
}

export async function sumStoredBytes(database, senderId) {
  const {rows} = await database.query(
    `SELECT coalesce(sum(byte_count), 0) AS "byteCount"
     FROM transfer_parts JOIN transfers ON transfers.id = transfer_id
     WHERE sender_id = $1`,
    [senderId],
  );
  return Number(rows[0].byteCount);
}

/** Returns the ids of the deleted parts: none if `senderId` sent no such transfer. */
export async function deleteTransferRow(database, {transferId, senderId}) {
  const {rows} = await database.query(
    `DELETE FROM transfers WHERE id = $1 AND sender_id = $2
     RETURNING array(SELECT id FROM transfer_parts WHERE transfer_id = $1) AS "partIds"`,
    [transferId, senderId],
  );
  return rows[0]?.partIds ?? [];
}
