import {LIMITS} from '@sokuten/core';
import {z} from 'zod';

// Schemas for typed text, with messages translated by `t`.

function createTextSchema(t, limit) {
  return z.string().trim().max(limit, t('validation.tooLong', {limit}));
}

export function createRequiredTextSchema(t, limit = LIMITS.nameLength) {
  return createTextSchema(t, limit).min(1, t('validation.required'));
}

/** Parses empty text to null. */
export function createOptionalTextSchema(t, limit = LIMITS.nameLength) {
  return createTextSchema(t, limit).transform(text => text || null);
}
