import {readTransferPart} from '@sokuten/core';

import {createApiError} from './createFakeAccounts.js';

async function readManifest(bytes) {
  try {
    const {manifest} = await readTransferPart({
      size: bytes.length,
      readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    });
    return manifest;
  } catch (error) {
    throw createApiError(422, error.code);
  }
}

/** Returns `receivePart(bytes)`, which answers as `POST /exports` does. */
export function createFakeTransferReceiver() {
  const transfersById = new Map();

  return async function receivePart(bytes) {
    const {transferId, revision, partNumber, partCount} =
      await readManifest(bytes);
    if (transfersById.get(transferId)?.revision !== revision) {
      transfersById.set(transferId, {revision, partNumbers: new Set()});
    }
    const {partNumbers} = transfersById.get(transferId);
    partNumbers.add(partNumber);
    return {
      id: transferId,
      status: partNumbers.size === partCount ? 'done' : 'pending',
    };
  };
}
