import {encodeUtf8} from '../common/index.js';
import {listPhotos, replacePhotos} from '../project/index.js';
import {formatMeasurementCsv} from '../reports/index.js';
import {PACKAGE_LIMITS} from './packageLimits.js';
import {buildPhotoEntryNames} from './photoEntryNames.js';
import {estimateZipByteCount, splitIntoParts} from './splitIntoParts.js';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function estimateJsonByteCount(value) {
  return JSON.stringify(value).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
}

/** A photo whose file is absent keeps its record, so that its board's values are not lost. */
function planPhotos({projectData, byteCountsByFileUri, language}) {
  const entryNames = buildPhotoEntryNames(projectData, language);
  return listPhotos(projectData).map(photo => {
    const recordByteCount = estimateJsonByteCount(photo);
    if (!byteCountsByFileUri.has(photo.fileUri)) {
      const record = {...photo, isFileMissing: true};
      return {record, file: null, byteCount: recordByteCount};
    }
    return {
      record: photo,
      file: {fileUri: photo.fileUri, entryName: entryNames.get(photo.id)},
      byteCount: recordByteCount + byteCountsByFileUri.get(photo.fileUri),
    };
  });
}

function planSketches({projectData, byteCountsByFileUri}) {
  return projectData.sketches
    .filter(({imageUri}) => byteCountsByFileUri.has(imageUri))
    .map(({imageUri}) => ({
      file: {fileUri: imageUri, entryName: imageUri},
      byteCount: byteCountsByFileUri.get(imageUri),
    }));
}

/**
 * Divides a project into self-contained parts. Each has every value, the CSV and
 * the sketches, and its own share of the photos with their records.
 *
 * `byteCountsByFileUri` is a Map with the size of each file that exists. Returns
 * `[{partNumber, partCount, projectData, files, csvBytes, maxByteCount}]`.
 */
export function planTransferPackage({
  projectData,
  byteCountsByFileUri,
  language,
  maxPartByteCount = PACKAGE_LIMITS.partByteCount,
}) {
  const csvBytes = encodeUtf8(formatMeasurementCsv({...projectData, language}));
  const sketches = planSketches({projectData, byteCountsByFileUri});
  const sharedByteCount = estimateZipByteCount([
    {byteCount: estimateJsonByteCount(replacePhotos(projectData, []))},
    {byteCount: csvBytes.length},
    ...sketches,
  ]);
  const photoGroups = splitIntoParts(
    planPhotos({projectData, byteCountsByFileUri, language}),
    maxPartByteCount - sharedByteCount,
  );

  return photoGroups.map((photos, index) => ({
    partNumber: index + 1,
    partCount: photoGroups.length,
    projectData: replacePhotos(
      projectData,
      photos.map(photo => photo.record),
    ),
    files: [...sketches, ...photos].map(({file}) => file).filter(Boolean),
    csvBytes,
    maxByteCount: sharedByteCount + estimateZipByteCount(photos),
  }));
}
