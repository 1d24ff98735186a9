import {applyBlackboardEdits, pickColorEdits} from './edits.js';
import {BLACKBOARD_LIMITS} from './limits.js';
import {findBuiltInTemplate} from './templates/index.js';
import {getStationTableId} from './templates/tableTemplates.js';

const DEFAULT_ITEM_TEMPLATE_ID = 'sketch-left';

/** Returns the number of rows that the template's table is drawn for, or 0 without a table. */
export function getTableRowCount(template) {
  return Math.max(0, ...template.fields.map(field => field.rowCount ?? 0));
}

/** A station needs a table. A plain table that is too short gives way to a longer one. */
export function isStationTemplate(template, rowCount) {
  const tableRowCount = getTableRowCount(template);
  if (template.id === getStationTableId(tableRowCount)) {
    return tableRowCount >= Math.min(rowCount, BLACKBOARD_LIMITS.maxRowCount);
  }
  return tableRowCount > 0;
}

function getDefaultTemplate(stationRowCount) {
  if (stationRowCount === null) {
    return findBuiltInTemplate(DEFAULT_ITEM_TEMPLATE_ID);
  }
  const rowCount = Math.max(
    BLACKBOARD_LIMITS.minRowCount,
    Math.min(stationRowCount, BLACKBOARD_LIMITS.maxRowCount),
  );
  return findBuiltInTemplate(getStationTableId(rowCount));
}

/**
 * Chooses the board of `owner`, an item or a work type. `customTemplate` is the
 * custom board that its `blackboardTemplateId` names, if any, and
 * `stationRowCount` is null for an item.
 *
 * A board that is deleted, locked or unfit for the station is replaced by a
 * built-in one in the owner's colours. The stored choice is left as it is.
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
      : applyBlackboardEdits(
          getDefaultTemplate(stationRowCount),
          pickColorEdits(owner.blackboardEdits),
        ),
    isCustomTemplateLocked,
  };
}
