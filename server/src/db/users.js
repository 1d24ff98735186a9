/** Returns the new user's id, or null if `email` is already registered. */
export async function insertUser(database, {email, passwordHash}) {
  const {rows} = await database.query(
    `INSERT INTO users (email, password_hash) VALUES ($1, $2)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [email, passwordHash],
  );
  return rows[0]?.id ?? null;
}

export async function findUserById(database, userId) {
  const {rows} = await database.query(
    `SELECT users.id, email, registered_at AS "registeredAt",
       license_id AS "licenseId", licenses.key AS "licenseKey",
       get_license_status(licenses) AS "licenseStatus",
       licenses.expires_at AS "licenseExpiresAt", now() AS "licenseCheckedAt"
     FROM users LEFT JOIN licenses ON licenses.id = license_id
     WHERE users.id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function findCredentialsByEmail(database, email) {
  const {rows} = await database.query(
    `SELECT id AS "userId", password_hash AS "passwordHash"
     FROM users WHERE email = $1`,
    [email],
  );
  return rows[0] ?? null;
}

export async function updateUserLicense(database, userId, licenseId) {
  await database.query('UPDATE users SET license_id = $2 WHERE id = $1', [
    userId,
    licenseId,
  ]);
}

export async function updateUserPassword(database, userId, passwordHash) {
  await database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}

export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
