import JSZip from 'jszip';

import {formatLocalTimestamp} from '../../common/index.js';
import {concatenateBytes} from '../../common/concatenateBytes.js';
import {createCancellationCheck} from '../cancellation.js';

const LOCAL_DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Zip times have no offset and are shown as local, but jszip writes a Date's UTC fields. */
function convertToZipDate(localTimestamp) {
  return new Date(`${localTimestamp.slice(0, LOCAL_DATE_TIME_LENGTH)}Z`);
}

/**
 * Starts jszip with a pending promise as each entry's content, so that it holds
 * one entry at a time. Returns the stream and each promise's resolver by name.
 */
function createZipStream(entries) {
  const zip = new JSZip();
  const resolversByName = new Map();
  const now = formatLocalTimestamp(new Date());
  for (const {name, modifiedAt = now, isCompressed} of entries) {
    // jszip keeps entries as object keys, and an integer key would change their order.
    if (resolversByName.has(name) || /^\d+$/.test(name)) {
      throw new Error(`Entry name "${name}" is a duplicate or an integer`);
    }
    const content = new Promise(resolve => resolversByName.set(name, resolve));
    zip.file(name, content, {
      compression: isCompressed ? 'DEFLATE' : 'STORE',
      createFolders: false,
      date: convertToZipDate(modifiedAt),
    });
  }
  const stream = zip.generateInternalStream({type: 'uint8array'});
  entries.forEach(({name}) => zip.remove(name));
  return {stream, resolversByName};
}

/**
 * Returns `encodeEntry(name, bytes)`, which must be called in entry order and
 * resolves to that entry's output chunks. jszip emits them in one synchronous
 * burst, which for the last entry includes the central directory.
 */
function createEntryEncoder(entries) {
  const {stream, resolversByName} = createZipStream(entries);
  let request;
  stream.on('data', chunk => {
    request.chunks.push(chunk);
    request.resolve(request.chunks);
  });
  stream.on('error', error => request.reject(error));
  stream.resume();

  return function encodeEntry(name, bytes) {
    return new Promise((resolve, reject) => {
      request = {chunks: [], resolve, reject};
      resolversByName.get(name)(bytes);
      // The resolver references its promise, and through it the bytes.
      resolversByName.delete(name);
    });
  };
}

/**
 * Streams a zip to `writer.writeBytes`, holding one entry in memory at a time.
 *
 * `entries` is a non-empty list of `{name, readBytes, modifiedAt?, isCompressed?}`,
 * with `modifiedAt` a local ISO timestamp. `onEntryWritten` gets each entry in turn.
 * The caller closes `writer` and keeps the archive under 4 GB, as jszip has no Zip64.
 */
export async function writeZip({entries, writer, onEntryWritten, signal}) {
  if (entries.length === 0) {
    throw new Error('entries must not be empty');
  }
  const checkCancellation = createCancellationCheck(signal);
  const encodeEntry = createEntryEncoder(entries);
  for (const entry of entries) {
    await checkCancellation();
    const chunks = await encodeEntry(entry.name, await entry.readBytes());
    await writer.writeBytes(concatenateBytes(chunks));
    onEntryWritten?.(entry);
  }
}
