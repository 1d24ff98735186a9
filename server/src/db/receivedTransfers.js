/**
 * The office's access rule, for the user $1: a transfer is visible to its sender
 * and to the holders of the key that it was sent under, unless that key is revoked.
 */
const VISIBLE_TRANSFERS = `
  transfers JOIN users AS senders ON senders.id = sender_id
  WHERE (sender_id = $1 OR transfers.license_id = (
    SELECT licenses.id FROM users JOIN licenses ON licenses.id = users.license_id
    WHERE users.id = $1 AND revoked_at IS NULL))`;

const SUMMARY_COLUMNS = `
  transfers.id, sender_id AS "senderId", senders.email AS "senderEmail",
  project, part_count AS "partCount", received_at AS "receivedAt",
  (SELECT json_agg(part ORDER BY "partNumber") FROM (
    SELECT id, part_number AS "partNumber", byte_count AS "byteCount",
      photo_count AS "photoCount", altered_photo_count AS "alteredPhotoCount"
    FROM transfer_parts WHERE transfer_id = transfers.id) AS part) AS parts`;

export async function countVisibleTransfers(database, userId) {
  const {rows} = await database.query(
    `SELECT count(*)::integer FROM ${VISIBLE_TRANSFERS}`,
    [userId],
  );
  return rows[0].count;
}

export async function listVisibleTransfers(database, userId, {limit, offset}) {
  const {rows} = await database.query(
    `SELECT ${SUMMARY_COLUMNS},
       (SELECT min(photo_id) FROM transfer_photos
        WHERE transfer_id = transfers.id AND tamper_state = 'ok') AS "coverPhotoId",
       (SELECT count(*)::integer FROM transfer_photos
        WHERE transfer_id = transfers.id AND tamper_state = 'unknown') AS "missingFileCount"
     FROM ${VISIBLE_TRANSFERS}
     ORDER BY received_at DESC, transfers.id LIMIT $2 OFFSET $3`,
    [userId, limit, offset],
  );
  return rows;
}

/** Returns null for a transfer that does not exist and for one that the user may not see. */
export async function findVisibleTransfer(database, userId, transferId) {
  const {rows} = await database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM ${VISIBLE_TRANSFERS} AND transfers.id = $2`,
    [userId, transferId],
  );
  return rows[0] ?? null;
}
