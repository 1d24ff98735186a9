import {groupBy} from '@sokuten/core';

function sumField(parts, field) {
  return parts.reduce((sum, part) => sum + part[field], 0);
}

function listMissingPartNumbers(parts) {
  const {transferId, partCount} = parts.at(-1);
  const restoredNumbers = parts
    .filter(part => part.transferId === transferId)
    .map(part => part.partNumber);
  return Array.from({length: partCount}, (_, index) => index + 1).filter(
    partNumber => !restoredNumbers.includes(partNumber),
  );
}

/** Each part of a backup repeats all its values, and so reports the same differences. */
function listDistinctDifferences(parts) {
  const entries = parts
    .flatMap(part => part.differences)
    .map(difference => {
      const key = `${difference.recordId}/${difference.field}/${difference.backupValue}`;
      return [key, {...difference, key}];
    });
  return [...new Map(entries).values()];
}

function summarizeProject([projectId, parts]) {
  const addedCounts = {
    items: sumField(parts, 'addedItemCount'),
    points: sumField(parts, 'addedPointCount'),
    photos: sumField(parts, 'addedPhotoCount'),
  };
  return {
    projectId,
    addedCounts,
    hasChanges: parts.some(
      part => part.addedRecordCount > 0 || part.addedFileCount > 0,
    ),
    alteredPhotoCount: sumField(parts, 'alteredPhotoCount'),
    partCount: parts.at(-1).partCount,
    missingPartNumbers: listMissingPartNumbers(parts),
    differences: listDistinctDifferences(parts),
  };
}

/** Combines results of `restorePart` into one summary per project. */
export function summarizeRestoredParts(parts) {
  return [...groupBy(parts, part => part.projectId)].map(summarizeProject);
}
