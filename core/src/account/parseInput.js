import {AppError} from '../common/index.js';

/** Returns `input` as parsed by `schema`, or throws an AppError whose code is the first issue's message. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [{message: code, path}] = result.error.issues;
  const field = path.join('.') || 'body';
  throw new AppError(code, `${field} failed validation: ${code}`, {field});
}
