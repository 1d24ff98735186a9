import {buildPhoto, buildProjectData} from './builders.js';

const ITEMS_PER_WORK_TYPE = 5;

function buildList(length, buildElement) {
  return Array.from({length}, (_, index) => buildElement(index));
}

/** Scatters the values from 6958 to 7040, so that a few fail. */
function getActualValue({workTypeIndex, itemIndex, pointIndex}) {
  const offset = (pointIndex * 37 + itemIndex * 11 + workTypeIndex) % 83;
  return String(6958 + offset);
}

function buildItemFields({workTypeIndex, itemIndex, pointsPerItem}) {
  return {
    name: `幅 w${itemIndex + 1}`,
    standardMin: '-40',
    standardMax: '40',
    points: buildList(pointsPerItem, pointIndex => ({
      designValue: '7000',
      actualValue: getActualValue({workTypeIndex, itemIndex, pointIndex}),
    })),
  };
}

function buildWorkTypeFields({workTypeIndex, totalItemCount, pointsPerItem}) {
  const remainingCount = totalItemCount - workTypeIndex * ITEMS_PER_WORK_TYPE;
  return {
    name: `下層路盤工 第${workTypeIndex + 1}工区`,
    items: buildList(Math.min(ITEMS_PER_WORK_TYPE, remainingCount), itemIndex =>
      buildItemFields({workTypeIndex, itemIndex, pointsPerItem}),
    ),
  };
}

/** A project of `pointCount` measured points, each with a photo record but no file. */
export function buildLargeProjectData({
  pointCount,
  pointsPerItem = 20,
  project,
}) {
  const totalItemCount = pointCount / pointsPerItem;
  const workTypeCount = Math.ceil(totalItemCount / ITEMS_PER_WORK_TYPE);
  const projectData = buildProjectData({
    project,
    workTypes: buildList(workTypeCount, workTypeIndex =>
      buildWorkTypeFields({workTypeIndex, totalItemCount, pointsPerItem}),
    ),
  });
  for (const item of projectData.items) {
    item.photos = item.points.map(point =>
      buildPhoto({entries: [{item, point}], projectId: projectData.project.id}),
    );
  }
  return projectData;
}
