import {getDifferenceUnit} from '../measurement/index.js';
import {isManualField} from './fieldValues.js';
import {getFieldLabel} from './terms.js';

/**
 * Returns the template's manual fields as `[{key, label, text}]`. A field that
 * has no entry in `texts` starts with what the project already knows.
 */
export function listManualFields({
  project,
  workType,
  template,
  texts,
  language,
}) {
  const textsByKey = new Map(
    Object.entries({
      measurerName: project.measurerName,
      middleClassification: workType.middleClassification,
      smallClassification: workType.smallClassification,
      ...texts,
    }),
  );
  return template.fields.filter(isManualField).map(field => ({
    key: field.key,
    label: getFieldLabel(field, language),
    text: textsByKey.get(field.key) ?? '',
  }));
}

function buildRow({item, point}) {
  return {
    pointId: point?.id ?? null,
    itemName: item.name,
    unit: item.unit,
    differenceUnit: getDifferenceUnit(item),
    standardMin: item.standardMin,
    standardMax: item.standardMax,
    designValue: point?.designValue ?? null,
    actualValue: point?.actualValue ?? null,
  };
}

/**
 * Builds the values that a board shows and that its photo keeps. `entries` is a
 * list of `{item, point}`, one for each row; an overview has a null point.
 */
export function buildBlackboardSnapshot({
  project,
  workType,
  entries,
  template,
  texts,
  language,
}) {
  const manualFields = listManualFields({
    project,
    workType,
    template,
    texts,
    language,
  });
  return {
    projectName: project.name,
    contractNo: project.contractNo,
    contractor: project.contractor,
    workTypeName: workType.name,
    pointLabel: entries[0].point?.label ?? null,
    rows: entries.map(buildRow),
    manualTexts: manualFields.filter(({text}) => text !== ''),
  };
}
