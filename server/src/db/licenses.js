const LICENSE_COLUMNS = `id, key, holder_name AS "holderName",
  expires_at AS "expiresAt", get_license_status(licenses) AS status`;

export async function insertLicense(database, {key, holderName, expiresAt}) {
  const {rows} = await database.query(
    `INSERT INTO licenses (key, holder_name, expires_at) VALUES ($1, $2, $3)
     RETURNING ${LICENSE_COLUMNS}`,
    [key, holderName, expiresAt],
  );
  return rows[0];
}

export async function findLicenseByKey(database, key) {
  const {rows} = await database.query(
    `SELECT ${LICENSE_COLUMNS} FROM licenses WHERE key = $1`,
    [key],
  );
  return rows[0] ?? null;
}

export async function listLicenses(database) {
  const {rows} = await database.query(
    `SELECT ${LICENSE_COLUMNS} FROM licenses ORDER BY issued_at`,
  );
  return rows;
}

/** Returns the updated license, or null if no license has `key`. */
export async function updateLicenseExpiry(database, key, expiresAt) {
  const {rows} = await database.query(
    `UPDATE licenses SET expires_at = $2 WHERE key = $1
     RETURNING ${LICENSE_COLUMNS}`,
    [key, expiresAt],
  );
  return rows[0] ?? null;
}

/** Returns the revoked license, or null if no license has `key`. */
export async function revokeLicense(database, key) {
  const {rows} = await database.query(
    `UPDATE licenses SET revoked_at = coalesce(revoked_at, now()) WHERE key = $1
     RETURNING ${LICENSE_COLUMNS}`,
    [key],
  );
  return rows[0] ?? null;
}
