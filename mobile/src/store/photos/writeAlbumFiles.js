import {
  createCancellationCheck,
  listAlbumEntries,
  PHOTOS_PER_ALBUM_PAGE,
  renderPhotoAlbum,
  throwIfAborted,
} from '@sokuten/core';

import {assertFreeSpace} from '../archives/assertFreeSpace.js';
import {formatExportFileName} from '../archives/formatExportFileName.js';
import {
  selectItems,
  selectProject,
  selectWorkType,
} from '../projects/projectSelectors.js';
import {loadPrintableSketches} from '../reports/loadPrintableSketches.js';
import {verifyPhotos} from './verifyPhotos.js';

// The printer's web view holds all images of a file in memory, as data URIs.
const PHOTO_PAGES_PER_FILE = 10;
export const PHOTOS_PER_ALBUM_FILE =
  PHOTO_PAGES_PER_FILE * PHOTOS_PER_ALBUM_PAGE;
// About 200 dpi at the printed size.
const REDUCED_SIDE_PX = 900;
const ESTIMATED_BYTES_PER_PHOTO = 300_000;

export function countAlbumFiles(photoCount) {
  return Math.ceil(photoCount / PHOTOS_PER_ALBUM_FILE);
}

function selectAlbumEntries(state, workType) {
  const items = selectItems(state, workType.id);
  const [album] = listAlbumEntries({workTypes: [workType], items});
  return album.entries;
}

/** Resolves to a reduced copy as a data URI, or to null when there is no image to print. */
async function loadReducedImage(photo, {fileSystem, imageProcessor}) {
  if (photo.isFileMissing) {
    return null;
  }
  let copy;
  try {
    copy = await imageProcessor.convertToJpeg({
      uri: fileSystem.getDocumentUri(photo.fileUri),
      maxSidePx: REDUCED_SIDE_PX,
    });
  } catch (error) {
    // One file damaged beyond decoding must not block the album.
    if (photo.tamperState === 'altered') {
      return null;
    }
    throw error;
  }
  const base64 = await fileSystem.readBase64(copy.uri);
  await fileSystem.deleteFile(copy.uri);
  return `data:image/jpeg;base64,${base64}`;
}

function printVolumes({
  workType,
  title,
  language,
  directory,
  onProgress,
  signal,
}) {
  return async (dispatch, getState, services) => {
    const {fileSystem, printer} = services;
    const checkCancellation = createCancellationCheck(signal);
    const project = selectProject(getState(), workType.projectId);
    const allEntries = selectAlbumEntries(getState(), workType);
    const totalCount = allEntries.length;
    const fileCount = countAlbumFiles(totalCount);
    await assertFreeSpace(fileSystem, totalCount * ESTIMATED_BYTES_PER_PHOTO);

    async function loadEntries(startIndex) {
      const entries = [];
      const endIndex = startIndex + PHOTOS_PER_ALBUM_FILE;
      for (const entry of allEntries.slice(startIndex, endIndex)) {
        await checkCancellation();
        const imageUri = await loadReducedImage(entry.photo, services);
        entries.push({...entry, imageUri});
        const completedCount = startIndex + entries.length;
        onProgress?.({stage: 'printing', completedCount, totalCount});
      }
      return entries;
    }

    const files = [];
    for (let fileIndex = 0; fileIndex < fileCount; fileIndex += 1) {
      const startIndex = fileIndex * PHOTOS_PER_ALBUM_FILE;
      const entries = await loadEntries(startIndex);
      const sketchGraphics = await dispatch(
        loadPrintableSketches(entries.map(entry => entry.item)),
      );
      const volume =
        fileCount > 1 ? {number: fileIndex + 1, count: fileCount} : null;
      const html = renderPhotoAlbum({
        project,
        workType,
        entries,
        sketchGraphics,
        language,
        firstPhotoNumber: startIndex + 1,
        volume,
      });
      const pdf = await printer.printToPdf({html, orientation: 'portrait'});
      const fileName = formatExportFileName({
        name: workType.name,
        suffix: title,
        extension: 'pdf',
        partNumber: fileIndex + 1,
        partCount: fileCount,
      });
      const uri = fileSystem.getTemporaryUri(`${directory}/${fileName}`);
      await fileSystem.moveFile(pdf.uri, uri);
      const byteCount = await fileSystem.getSize(uri);
      files.push({uri, fileName, byteCount, photoCount: entries.length});
    }
    throwIfAborted(signal);
    return files;
  };
}

/**
 * Verifies a work type's photos and prints their album as temporary PDF files,
 * named with `title`. Resolves to `[{uri, fileName, byteCount, photoCount}]`.
 * A failure or a cancellation leaves no file behind.
 */
export function writeAlbumFiles({workTypeId, ...options}) {
  return async (dispatch, getState, {crypto, fileSystem}) => {
    const {onProgress, signal} = options;
    await dispatch(
      verifyPhotos({
        photos: selectItems(getState(), workTypeId).flatMap(
          item => item.photos,
        ),
        onProgress: progress => onProgress?.({...progress, stage: 'verifying'}),
        signal,
      }),
    );

    const workType = selectWorkType(getState(), workTypeId);
    const directory = `albums/${crypto.createUuid()}`;
    try {
      return await dispatch(printVolumes({...options, workType, directory}));
    } catch (error) {
      await fileSystem.deleteDirectory(fileSystem.getTemporaryUri(directory));
      throw error;
    }
  };
}
