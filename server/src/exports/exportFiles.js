// Every path here is built from ids that the server generated, never from a name in a package.
import {mkdir, open, rename, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import {readZipEntry} from '@sokuten/core';

export function getPartPath(exportDirectory, {senderId, partId}) {
  return join(exportDirectory, senderId, `${partId}.zip`);
}

/** Runs `operation(reader)` on the file at `path`, with the reader that core's zip functions take. */
export async function runWithReader(path, operation) {
  const file = await open(path);
  try {
    const {size} = await file.stat();
    return await operation({
      size,
      async readBytes(offset, length) {
        const bytes = new Uint8Array(length);
        const {bytesRead} = await file.read(bytes, 0, length, offset);
        return bytes.subarray(0, bytesRead);
      },
    });
  } finally {
    await file.close();
  }
}

/** Resolves to a Buffer with one photo, sketch or CSV of a stored part. */
export async function readPartEntry(exportDirectory, {zipEntry, ...partKey}) {
  const bytes = await runWithReader(
    getPartPath(exportDirectory, partKey),
    reader => readZipEntry(reader, zipEntry),
  );
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function syncDirectory(path) {
  // Windows cannot open a directory for syncing.
  if (process.platform === 'win32') {
    return;
  }
  const directory = await open(path);
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

/** Moves a synced upload to its part's path, so that it survives a power failure. */
export async function commitPartFile(exportDirectory, uploadPath, partKey) {
  const partPath = getPartPath(exportDirectory, partKey);
  await mkdir(dirname(partPath), {recursive: true});
  await rename(uploadPath, partPath);
  await syncDirectory(dirname(partPath));
  await syncDirectory(exportDirectory);
}

export async function deletePartFiles(exportDirectory, {senderId, partIds}) {
  for (const partId of partIds) {
    await rm(getPartPath(exportDirectory, {senderId, partId}), {force: true});
  }
}

export async function deleteUserExportFiles(exportDirectory, userId) {
  await rm(join(exportDirectory, userId), {recursive: true, force: true});
}
