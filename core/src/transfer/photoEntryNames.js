import {groupBy, indexById, sanitizeFileName} from '../common/index.js';

const OVERVIEW_LABELS = {en: 'Overview', ja: '全景'};
const SEQUENCE_NUMBER_WIDTH = 2;

/** The number keeps the app's order in a file manager, and separates equal names. */
function formatDirectoryName(record, index) {
  const sequenceNumber = String(index + 1).padStart(SEQUENCE_NUMBER_WIDTH, '0');
  return `${sequenceNumber} ${sanitizeFileName(record.name)}`;
}

/** Converts `2027-01-08T08:30:00+09:00` to `20270108-083000`, the local time at capture. */
function formatCaptureTime(takenAt) {
  const [year, month, day, hour, minute, second = '00'] = takenAt.match(/\d+/g);
  return `${year}${month}${day}-${hour}${minute}${second}`;
}

/** Returns a function that appends ` (2)`, ` (3)`, ... to names equal on a case-insensitive file system. */
function createNameDeduplicator() {
  const countsByKey = new Map();
  return function deduplicateName(name) {
    const key = name.normalize('NFC').toUpperCase();
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count === 1 ? name : `${name} (${count})`;
  };
}

/** Maps each photo id to `photos/01 <work type>/01 <item>/<point> <capture time>.jpg`. */
export function buildPhotoEntryNames({workTypes, items}, language) {
  const itemsByWorkTypeId = groupBy(items, item => item.workTypeId);
  const deduplicateName = createNameDeduplicator();
  const entryNamesByPhotoId = new Map();

  function addItemPhotos(item, directory) {
    const pointsById = indexById(item.points);
    for (const photo of item.photos) {
      const label =
        pointsById.get(photo.pointId)?.label ?? OVERVIEW_LABELS[language];
      const baseName = `${sanitizeFileName(label)} ${formatCaptureTime(photo.takenAt)}`;
      const entryName = `${deduplicateName(`${directory}/${baseName}`)}.jpg`;
      entryNamesByPhotoId.set(photo.id, entryName);
    }
  }

  workTypes.forEach((workType, workTypeIndex) => {
    const parent = `photos/${formatDirectoryName(workType, workTypeIndex)}`;
    itemsByWorkTypeId.get(workType.id)?.forEach((item, itemIndex) => {
      addItemPhotos(item, `${parent}/${formatDirectoryName(item, itemIndex)}`);
    });
  });
  return entryNamesByPhotoId;
}
