import {z} from 'zod';

import {
  blackboardEditsSchema,
  customBlackboardSchema,
} from '../blackboard/schemas.js';
import {
  getDifferenceUnit,
  listDifferenceUnits,
  UNITS,
} from '../measurement/index.js';
import {LIMITS} from './limits.js';

// Ids and file references become paths, so neither may hold a dot segment.
const id = z.string().regex(/^[\w-]{1,80}$/);
const photoPath = z.string().regex(/^projects\/[\w-]+\/[\w-]+\.jpg$/);
const sketchPath = z.string().regex(/^sketches\/[\w-]+\.(jpg|json)$/);

const name = z.string().min(1).max(LIMITS.nameLength);
const label = z.string().min(1).max(LIMITS.labelLength);
const decimal = z.string().regex(/^-?\d{1,15}(\.\d{1,7})?$/);
const timestamp = z.iso.datetime({offset: true});
const unit = z.enum(UNITS);

const blackboardFields = {
  blackboardTemplateId: id,
  blackboardEdits: blackboardEditsSchema.nullable(),
  blackboardTexts: z.record(z.string(), z.string()),
};

const standardFields = {
  unit,
  differenceUnit: unit.optional(),
  standardMin: decimal.nullable(),
  standardMax: decimal.nullable(),
};

function hasValidDifferenceUnit(item) {
  return listDifferenceUnits(item.unit).includes(getDifferenceUnit(item));
}

const valueFields = {
  designValue: decimal.nullable(),
  actualValue: decimal.nullable(),
};

const projectSchema = z.looseObject({
  id,
  name,
  contractNo: name.nullable(),
  contractor: name.nullable(),
  startDate: z.iso.date().nullable(),
  measurerName: name.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
  lastBackedUpAt: timestamp.nullable(),
  isRecovered: z.boolean().optional(),
  deliveryReplacements: z.record(z.string(), z.string()).optional(),
});

const workTypeSchema = z.looseObject({
  id,
  projectId: id,
  name,
  sortOrder: z.int(),
  middleClassification: name.nullable(),
  smallClassification: name.nullable(),
  stationItemIds: z.array(id).nullable(),
  ...blackboardFields,
});

const pointSchema = z.looseObject({
  id,
  itemId: id,
  label,
  sortOrder: z.int(),
  ...valueFields,
});

const snapshotSchema = z.looseObject({
  projectName: name,
  contractNo: name.nullable(),
  contractor: name.nullable(),
  workTypeName: name,
  pointLabel: label.nullable(),
  rows: z
    .array(
      z
        .looseObject({
          pointId: id.nullable(),
          itemName: name,
          ...standardFields,
          ...valueFields,
        })
        .refine(hasValidDifferenceUnit),
    )
    .min(1),
  manualTexts: z.array(
    z.object({key: z.string(), label: z.string(), text: z.string()}),
  ),
});

const photoSchema = z.looseObject({
  id,
  pointId: id.nullable(),
  pointIds: z.array(id),
  itemId: id,
  fileUri: photoPath,
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  megapixels: z.number(),
  mode: z.enum(['cals', 'standard']),
  takenAt: timestamp,
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  locationAccuracy: z.number().nullable(),
  locationSource: z.enum(['gnss', 'network', 'none']),
  blackboardSnapshot: snapshotSchema,
  hash: z.hash('sha256'),
  tamperState: z.enum(['ok', 'altered', 'unknown']),
  deliveryMeta: z
    .looseObject({
      middleClassification: name.nullable(),
      smallClassification: name.nullable(),
    })
    .nullable(),
  isRepresentative: z.boolean().optional(),
  isFileMissing: z.boolean().optional(),
  originalPhotoId: id.optional(),
});

const itemSchema = z.looseObject({
  id,
  workTypeId: id,
  name,
  sketchId: id.nullable(),
  sortOrder: z.int(),
  updatedAt: timestamp,
  lastEntry: z
    .object({
      pointId: id,
      mode: z.enum(['sheet', 'station']),
      enteredAt: timestamp,
    })
    .nullable(),
  points: z.array(pointSchema).max(LIMITS.pointsPerItem),
  photos: z.array(photoSchema),
  ...standardFields,
  ...blackboardFields,
});

const sketchSchema = z.looseObject({
  id,
  source: z.enum(['builtin', 'library', 'camera']),
  title: z.string(),
  workCategory: z.string(),
  imageUri: sketchPath,
});

/** One project with everything that it uses, as in a recovery file or a transfer package. */
export const projectDataSchema = z.object({
  project: projectSchema,
  workTypes: z.array(workTypeSchema),
  items: z.array(itemSchema.refine(hasValidDifferenceUnit)),
  sketches: z.array(sketchSchema),
  customBlackboards: z.array(customBlackboardSchema),
});
