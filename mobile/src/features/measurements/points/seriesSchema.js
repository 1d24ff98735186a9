import {parseDecimal} from '@sokuten/core';
import {z} from 'zod';

const MAX_STATION_NUMBER = 9999;
const MAX_OFFSET_METERS = 999;
// With the longest number and offset, a label stays within LIMITS.labelLength.
const MAX_PREFIX_LENGTH = 20;

/** Parses the form's texts into the argument of `generateLabels`. */
export function createSeriesSchema(t) {
  const stationNumberSchema = z
    .string()
    .transform(text => Number(parseDecimal(text).value))
    .refine(
      number =>
        Number.isInteger(number) && number >= 0 && number <= MAX_STATION_NUMBER,
      {
        error: t('generate.notWholeNumber', {maximum: MAX_STATION_NUMBER}),
        abort: true,
      },
    );
  const offsetSchema = z
    .string()
    .trim()
    .transform(text => text && parseDecimal(text).value)
    .refine(
      value =>
        value === '' ||
        (Number(value) > 0 && Number(value) <= MAX_OFFSET_METERS),
      t('generate.invalidOffset'),
    );

  return z
    .object({
      prefix: z
        .string()
        .trim()
        .max(
          MAX_PREFIX_LENGTH,
          t('validation.tooLong', {limit: MAX_PREFIX_LENGTH}),
        ),
      firstNumber: stationNumberSchema,
      lastNumber: stationNumberSchema,
      step: stationNumberSchema.refine(
        step => step > 0,
        t('generate.stepTooSmall'),
      ),
      offset: offsetSchema,
    })
    .refine(series => series.lastNumber >= series.firstNumber, {
      path: ['lastNumber'],
      error: issue =>
        t('generate.reversedRange', {firstNumber: issue.input.firstNumber}),
    });
}
