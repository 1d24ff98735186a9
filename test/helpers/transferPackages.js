import {
  listTransferEntries,
  planTransferPackage,
  writeZip,
} from '@sokuten/core';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

import {buildProjectData, createTestId} from './builders.js';
import {buildSavedPhoto} from './buildSavedPhoto.js';

const MEASURED_POINTS = [
  {designValue: '500', actualValue: '496'},
  {designValue: '500', actualValue: '506'},
  {designValue: '500', actualValue: '480'},
];

/** A `maxPartByteCount` so small that each part holds one photo. */
export const ONE_PHOTO_PER_PART = 1;

/**
 * Builds a project, as `buildProjectData(fields)` does, with a real photo of each
 * point. Resolves to `{projectData, bytesByFileUri}`.
 */
export async function buildPhotographedProject({jpegBytes, ...fields} = {}) {
  const projectData = buildProjectData({
    items: [{standardMin: '-10', standardMax: '10', points: MEASURED_POINTS}],
    ...fields,
  });
  const bytesByFileUri = new Map();
  for (const item of projectData.items) {
    for (const point of item.points) {
      const {photo, bytes} = await buildSavedPhoto({
        entries: [{item, point}],
        projectId: projectData.project.id,
        jpegBytes,
      });
      item.photos.push(photo);
      bytesByFileUri.set(photo.fileUri, bytes);
    }
  }
  return {projectData, bytesByFileUri};
}

export function createBytesReader(bytes) {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export async function writeZipBytes(entries, options) {
  const chunks = [];
  const writer = {writeBytes: async chunk => chunks.push(chunk)};
  await writeZip({entries, writer, ...options});
  return new Uint8Array(Buffer.concat(chunks));
}

/** Resolves to the bytes of each part of a project's transfer package. */
export function buildTransferParts({
  projectData,
  bytesByFileUri = new Map(),
  transferId = createTestId(),
  revision = 'revision-1',
  maxPartByteCount,
}) {
  const parts = planTransferPackage({
    projectData,
    byteCountsByFileUri: new Map(
      [...bytesByFileUri].map(([fileUri, bytes]) => [fileUri, bytes.length]),
    ),
    language: 'en',
    maxPartByteCount,
  });
  const entryLists = parts.map(part =>
    listTransferEntries({
      part,
      transferId,
      revision,
      createdAt: '2027-01-08T17:00:00+09:00',
      readFile: async fileUri => bytesByFileUri.get(fileUri),
    }),
  );
  return Promise.all(entryLists.map(entries => writeZipBytes(entries)));
}

/** Zips a part again after `editFiles` has changed its object of bytes by entry name. */
export function editZipFiles(zipBytes, editFiles) {
  const files = unzipSync(zipBytes);
  editFiles(files);
  return zipSync(files);
}

/** Zips a part again after `applyEdit` has changed its parsed project.json. */
export function editManifest(zipBytes, applyEdit) {
  return editZipFiles(zipBytes, files => {
    const manifest = JSON.parse(strFromU8(files['project.json']));
    applyEdit(manifest);
    files['project.json'] = strToU8(JSON.stringify(manifest));
  });
}

/** Returns a copy of a part with one byte changed inside the stored file `fileBytes`. */
export function corruptStoredFile(zipBytes, fileBytes) {
  const fileOffset = Buffer.from(zipBytes).indexOf(fileBytes);
  const corruptedBytes = zipBytes.slice();
  corruptedBytes[fileOffset + fileBytes.length - 1] ^= 0xff;
  return corruptedBytes;
}
