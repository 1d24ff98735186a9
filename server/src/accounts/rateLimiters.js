import {createHash} from 'node:crypto';

import {AppError} from '@sokuten/core';
import {RateLimiterPostgres} from 'rate-limiter-flexible';

const WINDOW_SECONDS = 15 * 60;
const MS_PER_SECOND = 1000;

/** Attempts allowed per window. */
export const RATE_LIMITS = {
  // A company's staff may all register at one briefing, on one network.
  registrationsPerAddress: 100,
  failedSignInsPerAddress: 100,
  wrongPasswordsPerEmailAndAddress: 10,
  unknownKeysPerAddress: 20,
};

// Hashing bounds the key's length and keeps emails and addresses out of the table.
function hashSubject(subject) {
  return createHash('sha256').update(subject).digest('hex');
}

function createRateLimiter(database, name, attemptLimit) {
  const counters = new RateLimiterPostgres({
    storeClient: database,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: attemptLimit,
    duration: WINDOW_SECONDS,
  });

  function createLimitError(counter) {
    return new AppError(
      'rateLimited',
      `${name} exceeded ${attemptLimit} in ${WINDOW_SECONDS} s`,
      {retryAfterSeconds: Math.ceil(counter.msBeforeNext / MS_PER_SECOND)},
    );
  }

  return {
    /** Counts an attempt by `subject`, and throws `rateLimited` if it is over the limit. */
    async countAttempt(subject) {
      const counter = await counters.penalty(hashSubject(subject));
      if (counter.consumedPoints > attemptLimit) {
        throw createLimitError(counter);
      }
    },

    /** Throws `rateLimited` if `subject` has no attempt left. Counts nothing. */
    async assertAttemptAllowed(subject) {
      const counter = await counters.get(hashSubject(subject));
      if (counter?.remainingPoints === 0) {
        throw createLimitError(counter);
      }
    },

    refundAttempt: subject => counters.reward(hashSubject(subject)),
    resetAttempts: subject => counters.delete(hashSubject(subject)),
  };
}

/** Returns a limiter for each entry of RATE_LIMITS. The counters are rows, so all server instances share them. */
export function createRateLimiters(database) {
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, attemptLimit]) => [
      name,
      createRateLimiter(database, name, attemptLimit),
    ]),
  );
}
