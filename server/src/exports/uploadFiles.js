import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {AppError} from '@sokuten/core';

const UPLOAD_DIRECTORY_NAME = 'uploads';
// Longer than the HTTP request timeout, so no instance can still be writing such a file.
const STALE_UPLOAD_AGE_MS = 24 * 60 * 60 * 1000;

/** Deletes what a crash left behind. An upload's name starts with its start time. */
async function deleteStaleUploads(directory) {
  for (const name of await readdir(directory)) {
    if (Date.now() - Number.parseInt(name, 10) > STALE_UPLOAD_AGE_MS) {
      await rm(join(directory, name), {force: true});
    }
  }
}

export async function prepareUploadPath(exportDirectory) {
  const directory = join(exportDirectory, UPLOAD_DIRECTORY_NAME);
  await mkdir(directory, {recursive: true});
  await deleteStaleUploads(directory);
  return join(directory, `${Date.now()}-${randomUUID()}`);
}

export function assertUploadSize(byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new AppError(
      'packageTooLarge',
      `The upload exceeds ${maxByteCount} bytes`,
    );
  }
}

async function* readLimitedChunks(stream, maxByteCount) {
  let byteCount = 0;
  // Destroying a request would close its socket before the error is answered.
  for await (const chunk of stream.iterator({destroyOnReturn: false})) {
    byteCount += chunk.length;
    assertUploadSize(byteCount, maxByteCount);
    yield chunk;
  }
}

/** Streams at most `maxByteCount` bytes to `uploadPath` and syncs the file. */
export async function writeUpload(stream, uploadPath, maxByteCount) {
  try {
    await writeFile(uploadPath, readLimitedChunks(stream, maxByteCount), {
      flush: true,
    });
  } catch (error) {
    if (error === stream.errored) {
      throw new AppError('packageDamaged', 'The upload was interrupted');
    }
    // A client reads the answer only after it has sent the rest of the body.
    stream.resume();
    throw error;
  }
}
