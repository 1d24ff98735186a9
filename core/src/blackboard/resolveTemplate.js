import {applyBlackboardEdits} from './edits.js';
import {findBuiltInTemplate} from './templates/index.js';
import {
  MAX_STATION_ROW_COUNT,
  MIN_STATION_ROW_COUNT,
  getStationTableId,
} from './templates/tableTemplates.js';

const DEFAULT_ITEM_TEMPLATE_ID = 'sketch-left';

/** Returns the number of rows that the template's table is drawn for, or 0 without a table. */
export function getTableRowCount(template) {
  return Math.max(0, ...template.fields.map(field => field.rowCount ?? 0));
}

/** A station needs a table. A plain table that is too short gives way to a longer one. */
export function isStationTemplate(template, rowCount) {
  const tableRowCount = getTableRowCount(template);
  if (template.id === getStationTableId(tableRowCount)) {
    return tableRowCount >= Math.min(rowCount, MAX_STATION_ROW_COUNT);
  }
  return tableRowCount > 0;
}

function getDefaultTemplate(stationRowCount) {
  if (stationRowCount === null) {
    return findBuiltInTemplate(DEFAULT_ITEM_TEMPLATE_ID);
  }
  const rowCount = Math.max(
    MIN_STATION_ROW_COUNT,
    Math.min(stationRowCount, MAX_STATION_ROW_COUNT),
  );
  return findBuiltInTemplate(getStationTableId(rowCount));
}

/**
 * Chooses the board of `owner`, an item or a work type. `customTemplate` is the
 * custom board that its `blackboardTemplateId` names, if any, and
 * `stationRowCount` is null for an item.
 *
 * A board that is deleted, locked or unfit for the station is replaced by a
 * built-in one. The owner keeps its choice and edits for when it is usable again.
 */
export function resolveTemplate({
  owner,
  customTemplate,
  isLicenseActive,
  stationRowCount,
}) {
  const isCustomTemplateLocked = Boolean(customTemplate) && !isLicenseActive;
  const chosenTemplate =
    customTemplate ?? findBuiltInTemplate(owner.blackboardTemplateId);
  const isUsable =
    chosenTemplate &&
    !isCustomTemplateLocked &&
    (stationRowCount === null ||
      isStationTemplate(chosenTemplate, stationRowCount));

  return {
    template: isUsable
      ? applyBlackboardEdits(chosenTemplate, owner.blackboardEdits)
      : getDefaultTemplate(stationRowCount),
    isCustomTemplateLocked,
  };
}
