import {
  createItem,
  createPoint,
  createProject,
  createWorkType,
} from '@sokuten/core';

const CREATED_AT = '2027-01-07T23:00:00.000Z';
let idCount = 0;

/** Returns a unique id with the length and shape of a UUID. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildProject(fields) {
  return createProject({
    id: createTestId(),
    name: 'Road Repair',
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function buildWorkType(fields) {
  return createWorkType({
    id: createTestId(),
    projectId: createTestId(),
    name: 'Subbase course',
    sortOrder: 0,
    ...fields,
  });
}

export function buildPoint(fields) {
  return createPoint({
    id: createTestId(),
    itemId: createTestId(),
    label: 'No.0',
    sortOrder: 0,
    ...fields,
  });
}

/** `points` may be partial. They get the item's id, their order and the labels No.0, No.1, ... */
export function buildItem({id = createTestId(), points = [], ...fields} = {}) {
  return createItem({
    id,
    workTypeId: createTestId(),
    name: 'Width w',
    unit: 'mm',
    sortOrder: 0,
    updatedAt: CREATED_AT,
    points: points.map((point, index) =>
      buildPoint({
        label: `No.${index}`,
        ...point,
        itemId: id,
        sortOrder: index,
      }),
    ),
    ...fields,
  });
}

function buildSnapshotRow({item, point}) {
  return {
    pointId: point?.id ?? null,
    itemName: item.name,
    unit: item.unit,
    differenceUnit: item.differenceUnit,
    standardMin: item.standardMin,
    standardMax: item.standardMax,
    designValue: point?.designValue ?? null,
    actualValue: point?.actualValue ?? null,
  };
}

/** A photo record of `entries`, a list of `{item, point}`. An overview has one entry without a point. */
export function buildPhoto({
  entries,
  id = createTestId(),
  projectId = createTestId(),
  ...fields
}) {
  const [{item, point}] = entries;
  return {
    id,
    pointId: point?.id ?? null,
    pointIds: point ? entries.map(entry => entry.point.id) : [],
    itemId: item.id,
    fileUri: `projects/${projectId}/${id}.jpg`,
    widthPx: 1600,
    heightPx: 1200,
    megapixels: 1.9,
    mode: 'cals',
    takenAt: '2027-01-08T08:30:00+09:00',
    latitude: null,
    longitude: null,
    locationAccuracy: null,
    locationSource: 'none',
    blackboardSnapshot: {
      projectName: 'Road Repair',
      contractNo: null,
      contractor: null,
      workTypeName: 'Subbase course',
      pointLabel: point?.label ?? null,
      rows: entries.map(buildSnapshotRow),
      manualTexts: [],
    },
    hash: 'a'.repeat(64),
    tamperState: 'ok',
    deliveryMeta: null,
    ...fields,
  };
}

/**
 * Builds linked records from partial ones:
 * `buildProjectData({project, workTypes: [{name, items: [{name, points: [{designValue}]}]}]})`.
 * `items` alone makes one work type.
 */
export function buildProjectData({
  project: projectFields,
  items = [],
  workTypes = [{items}],
} = {}) {
  const project = buildProject(projectFields);
  const projectData = {
    project,
    workTypes: [],
    items: [],
    sketches: [],
    customBlackboards: [],
  };
  workTypes.forEach(({items: workTypeItems = [], ...fields}, workTypeIndex) => {
    const workType = buildWorkType({
      ...fields,
      projectId: project.id,
      sortOrder: workTypeIndex,
    });
    projectData.workTypes.push(workType);
    projectData.items.push(
      ...workTypeItems.map((item, sortOrder) =>
        buildItem({...item, workTypeId: workType.id, sortOrder}),
      ),
    );
  });
  return projectData;
}
