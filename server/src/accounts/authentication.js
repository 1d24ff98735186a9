import {
  AppError,
  parseInput,
  passwordConfirmationSchema,
  registrationSchema,
  signInSchema,
} from '@sokuten/core';

import {runTransaction} from '../db/database.js';
import {
  createSession,
  deleteExpiredSessions,
  deleteUserSessions,
} from '../db/sessions.js';
import {
  deleteUser,
  findCredentialsByEmail,
  findUserById,
  insertUser,
  updateUserPassword,
} from '../db/users.js';
import {deleteUserExportFiles} from '../exports/exportFiles.js';

async function startSession(database, userId) {
  await deleteExpiredSessions(database);
  const token = await createSession(database, userId);
  return {token, user: await findUserById(database, userId)};
}

/** Returns the id of the user with `email` and `password`, or null. */
async function verifyCredentials(
  {database, passwordHasher, rateLimiters},
  {email, password},
  clientAddress,
) {
  // Attempts are counted before hashing, so concurrent requests cannot exceed a limit.
  const subject = `${email} ${clientAddress}`;
  await rateLimiters.failedSignInsPerAddress.countAttempt(clientAddress);
  await rateLimiters.wrongPasswordsPerEmailAndAddress.countAttempt(subject);

  const stored = await findCredentialsByEmail(database, email);
  if (!stored) {
    // An unknown email must take as long to answer as a wrong password.
    await passwordHasher.hashPassword(password);
    return null;
  }
  if (!(await passwordHasher.verifyPassword(password, stored.passwordHash))) {
    return null;
  }

  await rateLimiters.failedSignInsPerAddress.refundAttempt(clientAddress);
  await rateLimiters.wrongPasswordsPerEmailAndAddress.resetAttempts(subject);
  return stored.userId;
}

/** Creates an account from unvalidated `input` ({email, password}) and returns `{token, user}`. */
export async function registerUser(dependencies, input, clientAddress) {
  const {database, passwordHasher, rateLimiters} = dependencies;
  const {email, password} = parseInput(registrationSchema, input);
  await rateLimiters.registrationsPerAddress.countAttempt(clientAddress);

  const passwordHash = await passwordHasher.hashPassword(password);
  const userId = await insertUser(database, {email, passwordHash});
  if (!userId) {
    throw new AppError('emailTaken', 'email is already registered');
  }
  return startSession(database, userId);
}

/** Starts a session from unvalidated `input` ({email, password}) and returns `{token, user}`. */
export async function signInUser(dependencies, input, clientAddress) {
  const credentials = parseInput(signInSchema, input);
  const userId = await verifyCredentials(
    dependencies,
    credentials,
    clientAddress,
  );
  if (!userId) {
    throw new AppError('credentialsInvalid', 'email or password is incorrect');
  }
  return startSession(dependencies.database, userId);
}

/** Deletes `user` with their sessions, transfers and files, if `input.password` is theirs. */
export async function deleteAccount(dependencies, input, clientAddress, user) {
  const {password} = parseInput(passwordConfirmationSchema, input);
  const credentials = {email: user.email, password};
  if (!(await verifyCredentials(dependencies, credentials, clientAddress))) {
    throw new AppError('passwordIncorrect', 'password is incorrect');
  }
  await deleteUser(dependencies.database, user.id);
  await deleteUserExportFiles(dependencies.exportDirectory, user.id);
}

/** Sets `input.password` on the account of `input.email` and revokes its sessions. */
export async function resetPassword({database, passwordHasher}, input) {
  const {email, password} = parseInput(registrationSchema, input);
  const stored = await findCredentialsByEmail(database, email);
  if (!stored) {
    throw new AppError('notFound', `No account has the email ${email}`);
  }
  const passwordHash = await passwordHasher.hashPassword(password);
  await runTransaction(database, async client => {
    await updateUserPassword(client, stored.userId, passwordHash);
    await deleteUserSessions(client, stored.userId);
  });
}
