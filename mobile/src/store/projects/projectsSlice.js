import {createSlice, isAnyOf} from '@reduxjs/toolkit';

import {withTimestamp} from '../timestampedActions.js';
import {
  itemDeleted,
  projectDataStored,
  projectDeleted,
  workTypeAdded,
  workTypeDeleted,
} from './projectActions.js';

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {},
  reducers: {
    projectAdded(projects, {payload: project}) {
      projects[project.id] = project;
    },
    projectUpdated: withTimestamp(
      (projects, {payload: {id, changes}, meta}) => {
        Object.assign(projects[id], changes, {updatedAt: meta.timestamp});
      },
    ),
    projectBackedUp: withTimestamp((projects, {payload: projectId, meta}) => {
      projects[projectId].lastBackedUpAt = meta.timestamp;
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(projectDataStored, (projects, {payload: {project}}) => {
        projects[project.id] = project;
      })
      .addCase(projectDeleted, (projects, {payload: {projectId}}) => {
        delete projects[projectId];
      })
      .addCase(itemDeleted, (projects, {payload: {projectId}, meta}) => {
        projects[projectId].updatedAt = meta.timestamp;
      })
      .addMatcher(
        isAnyOf(workTypeAdded, workTypeDeleted),
        (projects, {payload: {workType}, meta}) => {
          projects[workType.projectId].updatedAt = meta.timestamp;
        },
      ),
});

export const {projectAdded, projectBackedUp, projectUpdated} =
  projectsSlice.actions;
