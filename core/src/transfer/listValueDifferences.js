import {indexById} from '../common/index.js';
import {areDecimalsEqual} from '../measurement/index.js';

const ITEM_FIELDS = ['standardMin', 'standardMax'];
const POINT_FIELDS = ['designValue', 'actualValue'];

function compareFields(fields, localRecord, backupRecord) {
  if (!backupRecord) {
    return [];
  }
  return fields
    .filter(field => !areDecimalsEqual(localRecord[field], backupRecord[field]))
    .map(field => ({
      recordId: localRecord.id,
      pointLabel: localRecord.label ?? null,
      field,
      localValue: localRecord[field],
      backupValue: backupRecord[field],
    }));
}

function compareItems(localItem, backupItem) {
  const backupPointsById = indexById(backupItem.points);
  return [
    ...compareFields(ITEM_FIELDS, localItem, backupItem),
    ...localItem.points.flatMap(point =>
      compareFields(POINT_FIELDS, point, backupPointsById.get(point.id)),
    ),
  ];
}

/**
 * Lists the standards, design values and actual values that differ between two
 * versions of a project, as `[{recordId, workTypeName, itemName, pointLabel, field,
 * localValue, localUnit, backupValue, backupUnit}]`. A standard has no `pointLabel`.
 */
export function listValueDifferences(local, backup) {
  const workTypesById = indexById(local.workTypes);
  const backupItemsById = indexById(backup.items);
  return local.items
    .filter(item => backupItemsById.has(item.id))
    .flatMap(item => {
      const backupItem = backupItemsById.get(item.id);
      return compareItems(item, backupItem).map(difference => ({
        ...difference,
        workTypeName: workTypesById.get(item.workTypeId).name,
        itemName: item.name,
        localUnit: item.unit,
        backupUnit: backupItem.unit,
      }));
    });
}
