import {createHash, randomBytes} from 'node:crypto';

import {findUserById} from './users.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 90;

// A token has 256 random bits, so a fast unsalted hash is sufficient.
function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database, userId) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [hashToken(token), userId, SESSION_LIFETIME_DAYS],
  );
  return token;
}

/** Returns the user of `token`, or null if the token is unknown, revoked or expired. */
export async function findSessionUser(database, token) {
  const {rows} = await database.query(
    `SELECT user_id AS "userId" FROM sessions
     WHERE token_hash = $1 AND expires_at > now()`,
    [hashToken(token)],
  );
  return rows.length > 0 ? findUserById(database, rows[0].userId) : null;
}

export async function deleteSession(database, token) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    hashToken(token),
  ]);
}

export async function deleteUserSessions(database, userId) {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteExpiredSessions(database) {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}
