import {listPhotos} from '../project/index.js';
import {
  CSV_ENTRY_NAME,
  encodeManifest,
  MANIFEST_ENTRY_NAME,
} from './manifest.js';

/**
 * Lists the `writeZip` entries of one `part` from `planTransferPackage`. A photo's
 * entry has `isPhoto` set. `readFile(fileUri)` resolves to a stored file's bytes.
 *
 * All parts of a package share `transferId` and `revision`. A retry keeps
 * `transferId`, and changes `revision` only if the content has changed.
 */
export function listTransferEntries({
  part,
  transferId,
  revision,
  createdAt,
  readFile,
}) {
  const {partNumber, partCount, projectData, files, csvBytes} = part;
  const manifest = {
    transferId,
    revision,
    createdAt,
    partNumber,
    partCount,
    projectData,
    files,
  };
  const captureTimesByFileUri = new Map(
    listPhotos(projectData).map(photo => [photo.fileUri, photo.takenAt]),
  );
  return [
    {
      name: MANIFEST_ENTRY_NAME,
      modifiedAt: createdAt,
      isCompressed: true,
      readBytes: () => encodeManifest(manifest),
    },
    {
      name: CSV_ENTRY_NAME,
      modifiedAt: createdAt,
      isCompressed: true,
      readBytes: () => csvBytes,
    },
    ...files.map(({fileUri, entryName}) => ({
      name: entryName,
      modifiedAt: captureTimesByFileUri.get(fileUri) ?? createdAt,
      isPhoto: captureTimesByFileUri.has(fileUri),
      readBytes: () => readFile(fileUri),
    })),
  ];
}
