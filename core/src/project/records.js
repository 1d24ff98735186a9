// Each factory fills the optional fields of a new record. `fields` supplies the rest.

export function createProject(fields) {
  return {
    contractNo: null,
    contractor: null,
    startDate: null,
    measurerName: null,
    lastBackedUpAt: null,
    updatedAt: fields.createdAt,
    ...fields,
  };
}

export function createWorkType(fields) {
  return {
    middleClassification: null,
    smallClassification: null,
    blackboardTemplateId: 'station-table-3',
    blackboardEdits: null,
    blackboardTexts: {},
    stationItemIds: null,
    ...fields,
  };
}

export function createItem(fields) {
  return {
    differenceUnit: fields.unit,
    standardMin: null,
    standardMax: null,
    sketchId: null,
    // No template has this id, so `resolveTemplate` chooses one by `sketchId`.
    blackboardTemplateId: 'automatic',
    blackboardEdits: null,
    blackboardTexts: {},
    lastEntry: null,
    points: [],
    photos: [],
    ...fields,
  };
}

export function createPoint(fields) {
  return {designValue: null, actualValue: null, ...fields};
}
