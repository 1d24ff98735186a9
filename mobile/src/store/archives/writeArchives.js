import {writeZip} from '@sokuten/core';

import {assertFreeSpace} from './assertFreeSpace.js';

function countPhotos(entries) {
  return entries.filter(entry => entry.isPhoto).length;
}

async function writeZipFile(fileSystem, uri, options) {
  const writer = await fileSystem.openWriter(uri);
  try {
    await writeZip({...options, writer});
  } finally {
    await writer.close();
  }
}

/**
 * Writes `archives`, a list of `{fileName, maxByteCount, entries}`, as temporary zip
 * files, and resolves to `[{uri, fileName, byteCount, photoCount}]`. `entries` are
 * those of `writeZip`; `onProgress` counts the ones with `isPhoto`. A failure or
 * a cancellation leaves no file behind.
 */
export function writeArchives({archives, onProgress, signal}) {
  return async (dispatch, getState, {crypto, fileSystem}) => {
    await assertFreeSpace(
      fileSystem,
      archives.reduce((sum, archive) => sum + archive.maxByteCount, 0),
    );

    const totalCount = countPhotos(archives.flatMap(({entries}) => entries));
    let completedCount = 0;
    function onEntryWritten(entry) {
      if (entry.isPhoto) {
        completedCount += 1;
        onProgress?.({completedCount, totalCount});
      }
    }

    const directory = `archives/${crypto.createUuid()}`;
    try {
      const files = [];
      for (const {fileName, entries} of archives) {
        const uri = fileSystem.getTemporaryUri(`${directory}/${fileName}`);
        await writeZipFile(fileSystem, uri, {entries, onEntryWritten, signal});
        const byteCount = await fileSystem.getSize(uri);
        files.push({
          uri,
          fileName,
          byteCount,
          photoCount: countPhotos(entries),
        });
      }
      return files;
    } catch (error) {
      await fileSystem.deleteDirectory(fileSystem.getTemporaryUri(directory));
      throw error;
    }
  };
}
