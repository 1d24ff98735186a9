import {createProject, createWorkType, groupBy} from '@sokuten/core';

import {getPhotoProjectId} from '../projects/projectPaths.js';

/** A photo's path names its project, and its board holds the project's fields. */
function inferProjectFields(photo) {
  const {projectName, contractNo, contractor} = photo.blackboardSnapshot;
  const id = getPhotoProjectId(photo.fileUri);
  return {id, name: projectName, contractNo, contractor};
}

/**
 * Returns `{projects, workTypes}` with a work type and a project for each item of
 * `state` that has lost its own. A work type without photos goes to `fallbackProject`.
 */
export function addMissingParents(state, fallbackProject) {
  const projects = {...state.projects};
  const workTypes = {...state.workTypes};
  const orphanedItems = Object.values(state.items).filter(
    item => !workTypes[item.workTypeId],
  );

  for (const [id, items] of groupBy(orphanedItems, item => item.workTypeId)) {
    const photo = items.flatMap(item => item.photos).at(-1);
    const project = createProject({
      ...fallbackProject,
      ...(photo && inferProjectFields(photo)),
    });
    projects[project.id] ??= project;
    workTypes[id] = createWorkType({
      id,
      projectId: project.id,
      name: photo?.blackboardSnapshot.workTypeName ?? items[0].name,
      sortOrder: Object.keys(workTypes).length,
    });
  }
  return {projects, workTypes};
}
