import {z} from 'zod';

import {AppError, decodeUtf8, encodeUtf8} from '../common/index.js';
import {listPhotos, projectDataSchema} from '../project/index.js';
import {PACKAGE_LIMITS} from './packageLimits.js';

export const MANIFEST_ENTRY_NAME = 'project.json';
export const CSV_ENTRY_NAME = 'measurements.csv';

const FORMAT = 'sokuten-transfer';
const FORMAT_VERSION = 1;

const token = z.string().regex(/^[\w-]{1,80}$/);
const partNumber = z.int().min(1).max(PACKAGE_LIMITS.partCount);

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  transferId: token,
  revision: token,
  createdAt: z.iso.datetime({offset: true}),
  partNumber,
  partCount: partNumber,
  projectData: projectDataSchema,
  files: z.array(z.object({fileUri: z.string(), entryName: z.string()})),
});

function areUnique(values) {
  return new Set(values).size === values.length;
}

/** Ids become object keys in the store, where `__proto__` or `constructor` would be misread. */
function hasValidIds({projectData}) {
  const {project, workTypes, items, sketches, customBlackboards} = projectData;
  const recordLists = [
    [project],
    workTypes,
    items,
    items.flatMap(item => item.points),
    listPhotos(projectData),
    sketches,
    customBlackboards,
  ];
  return recordLists
    .map(records => records.map(record => record.id))
    .every(ids => areUnique(ids) && !ids.some(id => id in Object.prototype));
}

function hasValidParents({projectData: {project, workTypes, items}}) {
  const workTypeIds = new Set(workTypes.map(workType => workType.id));
  const isItemValid = item =>
    workTypeIds.has(item.workTypeId) &&
    item.points.every(point => point.itemId === item.id) &&
    item.photos.every(photo => photo.itemId === item.id);
  return (
    workTypes.every(workType => workType.projectId === project.id) &&
    items.every(isItemValid)
  );
}

/** A restore writes to these paths, so they must not reach into another project. */
function hasOwnPhotoPaths({projectData}) {
  const directory = `projects/${projectData.project.id}`;
  return listPhotos(projectData).every(
    photo => photo.fileUri === `${directory}/${photo.id}.jpg`,
  );
}

function hasRecordForEachFile({projectData, files}) {
  const recordedUris = new Set([
    ...listPhotos(projectData).map(photo => photo.fileUri),
    ...projectData.sketches.map(sketch => sketch.imageUri),
  ]);
  return (
    areUnique(files.map(file => file.fileUri)) &&
    areUnique(files.map(file => file.entryName)) &&
    files.every(file => recordedUris.has(file.fileUri))
  );
}

function hasFileForEachPhoto({projectData, files}) {
  const fileUris = new Set(files.map(file => file.fileUri));
  return listPhotos(projectData).every(
    photo => photo.isFileMissing || fileUris.has(photo.fileUri),
  );
}

function hasValidPartNumber(manifest) {
  return manifest.partNumber <= manifest.partCount;
}

// `validate` stops at the first issue, where `parse` would collect millions from a hostile file.
function matchesSchema(manifest) {
  return z.validate(manifestSchema, manifest);
}

const MANIFEST_CHECKS = {
  matchesSchema,
  hasValidPartNumber,
  hasValidIds,
  hasValidParents,
  hasOwnPhotoPaths,
  hasRecordForEachFile,
  hasFileForEachPhoto,
};

function parseJson(bytes) {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch (error) {
    throw new AppError(
      'packageDamaged',
      `${MANIFEST_ENTRY_NAME} is not JSON: ${error.message}`,
    );
  }
}

export function encodeManifest(fields) {
  return encodeUtf8(
    JSON.stringify({format: FORMAT, formatVersion: FORMAT_VERSION, ...fields}),
  );
}

/** Parses and validates the bytes of project.json. Throws an AppError for any other input. */
export function decodeManifest(bytes) {
  const manifest = parseJson(bytes);
  if (manifest?.format !== FORMAT) {
    throw new AppError('packageForeign', `format is not "${FORMAT}"`);
  }
  const {formatVersion} = manifest;
  if (Number.isInteger(formatVersion) && formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'packageVersionUnsupported',
      `formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`,
    );
  }
  for (const [checkName, isValid] of Object.entries(MANIFEST_CHECKS)) {
    if (!isValid(manifest)) {
      throw new AppError(
        'packageDamaged',
        `${MANIFEST_ENTRY_NAME} fails the check ${checkName}`,
      );
    }
  }
  return manifest;
}
