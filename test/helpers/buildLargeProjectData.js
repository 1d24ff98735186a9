import {buildPhoto, buildProjectData} from './builders.js';

const ITEMS_PER_WORK_TYPE = 5;

function buildList(length, buildElement) {
  return Array.from({length}, (_, index) => buildElement(index));
}

/** A project of `pointCount` measured points, each with a photo record but no file. */
export function buildLargeProjectData({
  pointCount,
  pointsPerItem = 20,
  project,
}) {
  const itemCount = pointCount / pointsPerItem;
  const projectData = buildProjectData({
    project,
    workTypes: buildList(
      Math.ceil(itemCount / ITEMS_PER_WORK_TYPE),
      workTypeIndex => ({
        name: `下層路盤工 第${workTypeIndex + 1}工区`,
        items: buildList(
          Math.min(
            ITEMS_PER_WORK_TYPE,
            itemCount - workTypeIndex * ITEMS_PER_WORK_TYPE,
          ),
          itemIndex => ({
            name: `幅 w${itemIndex + 1}`,
            standardMin: '-40',
            standardMax: '40',
            points: buildList(pointsPerItem, pointIndex => ({
              designValue: '7000',
              actualValue: String(
                6958 +
                  ((pointIndex * 37 + itemIndex * 11 + workTypeIndex) % 83),
              ),
            })),
          }),
        ),
      }),
    ),
  });
  for (const item of projectData.items) {
    item.photos = item.points.map(point =>
      buildPhoto({entries: [{item, point}], projectId: projectData.project.id}),
    );
  }
  return projectData;
}
