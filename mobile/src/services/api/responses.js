import {z} from 'zod';

import {ApiError} from './ApiError.js';

const FIRST_FAILURE_STATUS = 300;

const timestamp = z.iso.datetime();
const translatedText = z.object({en: z.string(), ja: z.string()});

const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.looseObject({}),
  }),
});

export const emptySchema = z.null();

export const sessionSchema = z.object({
  token: z.string().min(1),
  user: z.object({
    id: z.string(),
    email: z.string(),
    registeredAt: timestamp,
    licenseKey: z.string().nullable(),
    licenseStatus: z.enum(['none', 'active', 'invalid', 'expired']),
    licenseExpiresAt: timestamp.nullable(),
    licenseCheckedAt: timestamp,
  }),
});

export const licenseCheckSchema = z.object({
  status: z.enum(['active', 'invalid', 'expired']),
  checkedAt: timestamp,
  expiresAt: timestamp.nullable(),
});

export const sketchPackSchema = z.object({
  version: z.int(),
  sketches: z
    .array(
      z.looseObject({
        // The id becomes a file name.
        id: z.string().regex(/^[\w-]+$/),
        categoryId: z.string(),
        category: translatedText,
        title: translatedText,
        measuredItems: z.array(z.looseObject({name: translatedText})),
        drawing: z.looseObject({
          paths: z.array(z.unknown()),
          labels: z.array(z.unknown()),
        }),
      }),
    )
    .min(1),
});

export const uploadSchema = z.object({id: z.string(), status: z.string()});

/** Returns null for an empty body and undefined for one that is not JSON. */
function parseJson(text) {
  try {
    return text === '' ? null : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns the body of a successful response, or throws an ApiError. A body that
 * is not this API's, such as a Wi-Fi portal's page, has the code `serverError`.
 */
export function parseResponse({status, text}, schema) {
  const isSuccess = status < FIRST_FAILURE_STATUS;
  const body = (isSuccess ? schema : errorSchema).safeParse(parseJson(text));
  if (!body.success) {
    throw new ApiError(status, {
      code: 'serverError',
      message: `The response with status ${status} has an unexpected body`,
    });
  }
  if (!isSuccess) {
    throw new ApiError(status, body.data.error);
  }
  return body.data;
}
