import {createHash} from 'node:crypto';

import {
  groupPhotosByItem,
  listPhotos,
  readTransferPart,
  readZipEntry,
  verifyPhotoRecord,
} from '@sokuten/core';

async function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The phone's own `tamperState` is a claim, so it is replaced by the server's result. */
async function inspectPhoto(reader, photo, zipEntry) {
  if (!zipEntry) {
    return {record: {...photo, tamperState: 'unknown'}, zipEntry: null};
  }
  const bytes = await readZipEntry(reader, zipEntry);
  const tamperState = await verifyPhotoRecord(bytes, photo, computeSha256);
  return {record: {...photo, tamperState, isFileMissing: false}, zipEntry};
}

function listLedgerEntries(projectData) {
  return groupPhotosByItem(projectData).flatMap(({item, entries}) =>
    entries.map(({photo, point}) => ({
      photoId: photo.id,
      itemId: item.id,
      pointId: point?.id ?? null,
      pointIndex: item.points.indexOf(point),
      takenAt: photo.takenAt,
    })),
  );
}

/** Reads every file that the part's manifest lists, and returns what the database indexes. */
export async function inspectPart(reader) {
  const {manifest, csvEntry, entriesByFileUri} = await readTransferPart(reader);
  const {projectData} = manifest;

  const sketchEntries = Object.fromEntries(
    projectData.sketches
      .filter(sketch => entriesByFileUri.has(sketch.imageUri))
      .map(sketch => [sketch.id, entriesByFileUri.get(sketch.imageUri)]),
  );
  for (const entry of new Set([csvEntry, ...Object.values(sketchEntries)])) {
    await readZipEntry(reader, entry);
  }

  const photos = [];
  for (const photo of listPhotos(projectData)) {
    const zipEntry = entriesByFileUri.get(photo.fileUri);
    photos.push(await inspectPhoto(reader, photo, zipEntry));
  }

  return {
    manifest,
    byteCount: reader.size,
    csvEntry,
    sketchEntries,
    photos,
    ledgerEntries: listLedgerEntries(projectData),
  };
}
