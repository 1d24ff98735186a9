import {z} from 'zod';

import {LIMITS} from '../project/limits.js';
import {BOARD_COLORS} from './boardColors.js';
import {ALIGNMENTS} from './layout/fitText.js';
import {BLACKBOARD_LIMITS} from './limits.js';
import {LABEL_POSITIONS} from './templates/defineTemplate.js';
import {findBuiltInTemplate} from './templates/index.js';
import {TERM_KEYS} from './terms.js';

const key = z.string().regex(/^[\w-]{1,80}$/);
const color = z.string().regex(/^#[\dA-F]{6}$/i);
const boardColor = z.enum(Object.keys(BOARD_COLORS));
const length = z.number().min(0).max(BLACKBOARD_LIMITS.maxBoardSize);

const boxSchema = z.object({
  x: length,
  y: length,
  width: length.min(BLACKBOARD_LIMITS.minElementSize),
  height: length.min(BLACKBOARD_LIMITS.minElementSize),
});

const fieldStyleSchema = boxSchema.extend({
  fontSize: z
    .int()
    .min(BLACKBOARD_LIMITS.minFontSize)
    .max(BLACKBOARD_LIMITS.maxFontSize),
  color,
  align: z.enum(ALIGNMENTS),
});

const fieldSchema = fieldStyleSchema
  .extend({
    key,
    label: z.string().min(1).max(LIMITS.labelLength),
    labelKey: z.enum(TERM_KEYS).nullable(),
    labelPosition: z.enum(LABEL_POSITIONS),
    labelSize: length.int(),
    rowCount: z
      .int()
      .min(BLACKBOARD_LIMITS.minRowCount)
      .max(BLACKBOARD_LIMITS.maxRowCount)
      .nullish(),
  })
  .refine(
    field => field.labelPosition === 'none' || field.labelSize > 0,
    'labelSize must be positive for a visible label',
  );

const ruleSchema = z.object({
  key,
  x: length,
  y: length,
  width: length,
  height: length,
});

function hasUniqueKeys({fields, rules}) {
  const keys = [...fields, ...rules].map(element => element.key);
  return new Set(keys).size === keys.length;
}

export const blackboardEditsSchema = z.object({
  boardColor,
  textColor: color,
  sketchBox: boxSchema.partial(),
  fields: z.record(key, fieldStyleSchema.partial()),
});

export const customBlackboardSchema = z
  .object({
    id: key.refine(
      id => !findBuiltInTemplate(id),
      'id belongs to a built-in template',
    ),
    source: z.literal('custom'),
    name: z.string().min(1).max(LIMITS.nameLength),
    width: length.min(BLACKBOARD_LIMITS.minBoardSize),
    height: length.min(BLACKBOARD_LIMITS.minBoardSize),
    boardColor,
    textColor: color,
    fields: z.array(fieldSchema).max(BLACKBOARD_LIMITS.fieldCount),
    rules: z.array(ruleSchema).max(BLACKBOARD_LIMITS.ruleCount),
    sketchBox: boxSchema.nullable(),
  })
  .refine(hasUniqueKeys, 'fields and rules must have unique keys');
