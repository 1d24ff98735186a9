import {
  AppError,
  createCancellationCheck,
  DELIVERY_PATHS,
  encodePhotoDtd,
  encodePhotoXml,
  listDeliverySketches,
  planDelivery,
  verifyPhotoRecord,
} from '@sokuten/core';

import {formatExportFileName} from '../archives/formatExportFileName.js';
import {writeArchives} from '../archives/writeArchives.js';
import {verifyPhotos} from '../photos/verifyPhotos.js';
import {selectProject} from '../projects/projectSelectors.js';
import {readDocumentFile} from '../readDocumentFile.js';
import {renderSketchJpeg} from '../sketches/renderSketchJpeg.js';

/** Records what happened to a photo's file since the check, and stops the export. */
function rejectChangedPhoto(photo) {
  return async dispatch => {
    await dispatch(verifyPhotos({photos: [photo]}));
    throw new AppError(
      'deliveryPhotoChanged',
      `The file of photo ${photo.id} changed after the delivery check`,
    );
  };
}

/** Verifies the very bytes that go into the package. */
function readVerifiedBytes(photo) {
  return async (dispatch, getState, services) => {
    const {computeSha256} = services.crypto;
    const bytes = await readDocumentFile(services, photo.fileUri);
    const tamperState =
      bytes && (await verifyPhotoRecord(bytes, photo, computeSha256));
    if (tamperState !== 'ok') {
      await dispatch(rejectChangedPhoto(photo));
    }
    return bytes;
  };
}

/** Resolves to a Map from photo id to file size. */
function readPhotoSizes(entries, checkCancellation) {
  return async (dispatch, getState, {fileSystem}) => {
    const byteCountsById = new Map();
    for (const {photo} of entries) {
      await checkCancellation();
      const uri = fileSystem.getDocumentUri(photo.fileUri);
      if (!(await fileSystem.exists(uri))) {
        await dispatch(rejectChangedPhoto(photo));
      }
      byteCountsById.set(photo.id, await fileSystem.getSize(uri));
    }
    return byteCountsById;
  };
}

function getSketchJpegUri(fileSystem, sketch) {
  return fileSystem.getTemporaryUri(`deliverySketches/${sketch.id}.jpg`);
}

/** Writes each sketch that has a file as a temporary JPEG. Resolves to a Map from sketch id to its size. */
function writeSketchJpegs(entries, checkCancellation) {
  return async (dispatch, getState, {fileSystem}) => {
    const byteCountsById = new Map();
    for (const sketch of listDeliverySketches(entries)) {
      await checkCancellation();
      const jpeg = await dispatch(renderSketchJpeg(sketch));
      if (jpeg) {
        const uri = getSketchJpegUri(fileSystem, sketch);
        await fileSystem.writeFile(uri, jpeg.bytes);
        byteCountsById.set(sketch.id, jpeg.bytes.length);
      }
    }
    return byteCountsById;
  };
}

/** The zip entries that every medium holds. */
function listCommonZipEntries(plan, fileSystem) {
  const xmlBytes = encodePhotoXml(plan);
  return [
    {name: DELIVERY_PATHS.photoXml, readBytes: async () => xmlBytes},
    {name: DELIVERY_PATHS.photoDtd, readBytes: async () => encodePhotoDtd()},
    ...plan.sketchFiles.map(({sketch, fileName}) => ({
      name: `${DELIVERY_PATHS.sketchDirectory}/${fileName}`,
      readBytes: () =>
        fileSystem.readBytes(getSketchJpegUri(fileSystem, sketch)),
    })),
  ];
}

/**
 * Writes the PHOTO directory of checked delivery `entries` as one temporary zip
 * per medium. Resolves to `[{uri, fileName, byteCount, photoCount}]`.
 */
export function writeDeliveryPackage({
  projectId,
  entries,
  capacityByteCount,
  onProgress,
  signal,
}) {
  return async (dispatch, getState, {fileSystem}) => {
    const checkCancellation = createCancellationCheck(signal);
    const byteCountsById = new Map([
      ...(await dispatch(readPhotoSizes(entries, checkCancellation))),
      ...(await dispatch(writeSketchJpegs(entries, checkCancellation))),
    ]);
    const plan = planDelivery({entries, byteCountsById, capacityByteCount});

    const project = selectProject(getState(), projectId);
    const commonZipEntries = listCommonZipEntries(plan, fileSystem);
    const createZipEntry = ({photo, fileName}) => ({
      name: `${DELIVERY_PATHS.photoDirectory}/${fileName}`,
      modifiedAt: photo.takenAt,
      isPhoto: true,
      readBytes: () => dispatch(readVerifiedBytes(photo)),
    });
    const archives = plan.media.map(medium => ({
      fileName: formatExportFileName({
        name: project.name,
        suffix: 'PHOTO',
        extension: 'zip',
        partNumber: medium.mediumNumber,
        partCount: plan.media.length,
      }),
      maxByteCount: medium.byteCount,
      entries: [...commonZipEntries, ...medium.photoFiles.map(createZipEntry)],
    }));
    return dispatch(writeArchives({archives, onProgress, signal}));
  };
}
