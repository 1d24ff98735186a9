import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';

import {AppError, PACKAGE_LIMITS} from '@sokuten/core';

import {runTransaction} from '../db/database.js';
import {
  deleteTransferParts,
  findTransferOfManifest,
  hasAnyPhoto,
  insertTransferPart,
  listTransferParts,
  lockSender,
  replaceTransferItems,
  sumStoredBytes,
  upsertTransfer,
} from '../db/transfers.js';
import {commitPartFile, deletePartFiles, runWithReader} from './exportFiles.js';
import {inspectPart} from './inspectPart.js';
import {
  assertUploadSize,
  prepareUploadPath,
  writeUpload,
} from './uploadFiles.js';

const DEFAULT_EXPORT_LIMITS = {
  uploadByteCount: PACKAGE_LIMITS.partByteCount,
  accountByteCount: 50_000_000_000,
};

/**
 * A part sent again replaces its earlier copy. A retry after the project has
 * changed has another revision, which replaces every part of the earlier one.
 */
async function listReplacedPartIds(client, sender, manifest) {
  const transfer = await findTransferOfManifest(client, sender, manifest);
  if (!transfer) {
    return [];
  }
  const isSameRevision =
    transfer.revision === manifest.revision &&
    transfer.partCount === manifest.partCount;
  if (!isSameRevision && new Date(manifest.createdAt) < transfer.createdAt) {
    throw new AppError(
      'transferConflict',
      `revision ${manifest.revision} is older than the stored ${transfer.revision}`,
    );
  }
  const parts = await listTransferParts(client, transfer.id);
  return parts
    .filter(part => !isSameRevision || part.partNumber === manifest.partNumber)
    .map(part => part.id);
}

async function assertWithinQuota(client, senderId, accountByteCount) {
  const storedByteCount = await sumStoredBytes(client, senderId);
  if (storedByteCount > accountByteCount) {
    throw new AppError(
      'storageQuotaExceeded',
      `The account would store ${storedByteCount} bytes, over its limit of ${accountByteCount}`,
    );
  }
}

async function assertPhotosAreNew(client, transferId, {manifest, photos}) {
  const photoIds = photos.map(photo => photo.record.id);
  if (await hasAnyPhoto(client, transferId, photoIds)) {
    throw new AppError(
      'packageDamaged',
      `Part ${manifest.partNumber} repeats a photo id of another part`,
    );
  }
}

async function recordPart(client, sender, part) {
  if (!(await lockSender(client, sender.id))) {
    throw new AppError('sessionInvalid', 'The account has been deleted');
  }
  const {manifest} = part;
  const replacedPartIds = await listReplacedPartIds(client, sender, manifest);
  await deleteTransferParts(client, replacedPartIds);

  const id = await upsertTransfer(client, sender, manifest);
  await assertPhotosAreNew(client, id, part);
  await replaceTransferItems(client, id, manifest.projectData.items);
  await insertTransferPart(client, id, part);

  const storedParts = await listTransferParts(client, id);
  const status = storedParts.length === manifest.partCount ? 'done' : 'pending';
  return {id, status, replacedPartIds};
}

async function storeUpload(dependencies, sender, uploadPath, limits) {
  const {database, exportDirectory} = dependencies;
  const partKey = {senderId: sender.id, partId: randomUUID()};
  const inspectedPart = await runWithReader(uploadPath, inspectPart);
  const part = {...inspectedPart, id: partKey.partId};

  const {id, status, replacedPartIds} = await runTransaction(
    database,
    async client => {
      const result = await recordPart(client, sender, part);
      await assertWithinQuota(client, sender.id, limits.accountByteCount);
      // The file is durable before the rows that refer to it are committed.
      await commitPartFile(exportDirectory, uploadPath, partKey);
      return result;
    },
  );
  await deletePartFiles(exportDirectory, {
    senderId: sender.id,
    partIds: replacedPartIds,
  });
  return {id, status};
}

/**
 * Streams one part of a transfer package to disk, checks it and stores it for
 * `user`, whose license the caller has checked. Resolves once the part is durable
 * to the transfer's `{id, status}`: 'pending' while parts are missing, else 'done'.
 */
export async function receivePackage(
  dependencies,
  {user, stream, declaredByteCount = 0},
) {
  const {exportDirectory, exportLimits = DEFAULT_EXPORT_LIMITS} = dependencies;
  assertUploadSize(declaredByteCount, exportLimits.uploadByteCount);
  const uploadPath = await prepareUploadPath(exportDirectory);
  try {
    await writeUpload(stream, uploadPath, exportLimits.uploadByteCount);
    return await storeUpload(dependencies, user, uploadPath, exportLimits);
  } finally {
    await rm(uploadPath, {force: true});
  }
}
