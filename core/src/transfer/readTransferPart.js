import {AppError} from '../common/index.js';
import {
  CSV_ENTRY_NAME,
  decodeManifest,
  MANIFEST_ENTRY_NAME,
} from './manifest.js';
import {readZipDirectory} from './zip/readZipDirectory.js';
import {readZipEntry} from './zip/readZipEntry.js';

function getEntry(entriesByName, name) {
  if (!entriesByName.has(name)) {
    throw new AppError('packageDamaged', `The zip has no entry "${name}"`);
  }
  return entriesByName.get(name);
}

/**
 * Reads and validates the manifest of one part through `reader`. Resolves to
 * `{manifest, csvEntry, entriesByFileUri}`, whose entries `readZipEntry` reads.
 *
 * Rejects with the AppError code `packageForeign`, `packageDamaged`,
 * `packageVersionUnsupported` or `packageTooLarge`.
 */
export async function readTransferPart(reader) {
  const entriesByName = await readZipDirectory(reader);
  const manifestEntry = entriesByName.get(MANIFEST_ENTRY_NAME);
  if (!manifestEntry) {
    throw new AppError(
      'packageForeign',
      `The zip has no ${MANIFEST_ENTRY_NAME}`,
    );
  }
  const manifest = decodeManifest(await readZipEntry(reader, manifestEntry));
  const entriesByFileUri = new Map(
    manifest.files.map(({fileUri, entryName}) => [
      fileUri,
      getEntry(entriesByName, entryName),
    ]),
  );
  const csvEntry = getEntry(entriesByName, CSV_ENTRY_NAME);
  return {manifest, csvEntry, entriesByFileUri};
}
