import {createSlice} from '@reduxjs/toolkit';

import {putRecords, removeRecords, reorderRecords} from '../recordTables.js';
import {
  itemDeleted,
  projectDataStored,
  projectDeleted,
  workTypeAdded,
  workTypeDeleted,
} from './projectActions.js';

export const workTypesSlice = createSlice({
  name: 'workTypes',
  initialState: {},
  reducers: {
    workTypeUpdated(workTypes, {payload: {id, changes}}) {
      Object.assign(workTypes[id], changes);
    },
    workTypesReordered(workTypes, {payload: orderedIds}) {
      reorderRecords(workTypes, orderedIds);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(workTypeAdded, (workTypes, {payload: {workType}}) => {
        workTypes[workType.id] = workType;
      })
      .addCase(workTypeDeleted, (workTypes, {payload: {workType}}) => {
        delete workTypes[workType.id];
      })
      .addCase(itemDeleted, (workTypes, {payload: {item}}) => {
        const workType = workTypes[item.workTypeId];
        const remainingIds = (workType.stationItemIds ?? []).filter(
          id => id !== item.id,
        );
        workType.stationItemIds = remainingIds.length > 0 ? remainingIds : null;
      })
      .addCase(projectDataStored, (workTypes, {payload}) => {
        putRecords(workTypes, payload.workTypes);
      })
      .addCase(projectDeleted, (workTypes, {payload}) => {
        removeRecords(workTypes, payload.workTypeIds);
      }),
});

export const {workTypesReordered, workTypeUpdated} = workTypesSlice.actions;
