import {createSelector, createSlice} from '@reduxjs/toolkit';

import {projectDataStored} from '../projects/projectActions.js';
import {putAbsentRecords} from '../recordTables.js';

export const customBlackboardsSlice = createSlice({
  name: 'customBlackboards',
  initialState: {},
  reducers: {
    customBlackboardStored(customBlackboards, {payload: template}) {
      customBlackboards[template.id] = template;
    },

    /** Items and work types keep the id, which `resolveTemplate` replaces with a built-in board. */
    customBlackboardDeleted(customBlackboards, {payload: id}) {
      delete customBlackboards[id];
    },
  },
  extraReducers: builder =>
    builder.addCase(projectDataStored, (customBlackboards, {payload}) => {
      putAbsentRecords(customBlackboards, payload.customBlackboards);
    }),
});

export const {customBlackboardDeleted, customBlackboardStored} =
  customBlackboardsSlice.actions;

export const selectCustomBlackboard = (state, id) =>
  state.customBlackboards[id];

/** Newest first. */
export const selectCustomBlackboards = createSelector(
  [state => state.customBlackboards],
  customBlackboards => Object.values(customBlackboards).reverse(),
);

/** Counts the items and work types of all projects that use the board. */
export function selectBlackboardUsageCount(state, id) {
  const owners = [
    ...Object.values(state.items),
    ...Object.values(state.workTypes),
  ];
  return owners.filter(owner => owner.blackboardTemplateId === id).length;
}
