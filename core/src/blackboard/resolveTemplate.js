import {applyBlackboardEdits, pickColorEdits} from './edits.js';
import {findBuiltInTemplate, listStationTemplates} from './templates/index.js';
import {findTableVariant} from './templates/tableTemplates.js';

/** Returns the number of rows that the template's table is drawn for, or 0 without a table. */
export function getTableRowCount(template) {
  return Math.max(0, ...template.fields.map(field => field.rowCount ?? 0));
}

export function hasTable(template) {
  return getTableRowCount(template) > 0;
}

function findUsableTemplate(template, {hasSketch, stationRowCount}) {
  if (stationRowCount === null) {
    const defaultId = hasSketch ? 'sketch-left' : 'values-only';
    return template ?? findBuiltInTemplate(defaultId);
  }
  if (!template || !hasTable(template)) {
    return listStationTemplates(stationRowCount)[0];
  }
  return template.source === 'builtin'
    ? findTableVariant(template, stationRowCount)
    : template;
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
  const {blackboardTemplateId, blackboardEdits} = owner;
  const isCustomTemplateLocked = Boolean(customTemplate) && !isLicenseActive;
  const chosenTemplate =
    customTemplate ?? findBuiltInTemplate(blackboardTemplateId);
  const template = findUsableTemplate(
    isCustomTemplateLocked ? null : chosenTemplate,
    {hasSketch: Boolean(owner.sketchId), stationRowCount},
  );
  const edits =
    template.id === blackboardTemplateId
      ? blackboardEdits
      : pickColorEdits(blackboardEdits);

  return {
    template: applyBlackboardEdits(template, edits),
    isCustomTemplateLocked,
  };
}
