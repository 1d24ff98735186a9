import {buildPhoto} from './builders.js';

/** Adds a photo record of `entries` to its item in `projectData`, and returns it. */
export function addPhotoRecord(projectData, {entries, ...fields}) {
  const [{item}] = entries;
  const workType = projectData.workTypes.find(({id}) => id === item.workTypeId);
  const photo = buildPhoto({
    entries,
    projectId: projectData.project.id,
    ...fields,
  });
  photo.blackboardSnapshot.workTypeName = workType.name;
  item.photos.push(photo);
  return photo;
}

/** Adds one photo record for each point. `fieldsByIndex` overrides fields of the first records. */
export function addPointPhotoRecords(projectData, fieldsByIndex = []) {
  return projectData.items
    .flatMap(item => item.points.map(point => ({item, point})))
    .map((entry, index) =>
      addPhotoRecord(projectData, {entries: [entry], ...fieldsByIndex[index]}),
    );
}
