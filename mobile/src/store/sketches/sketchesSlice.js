import {createSelector, createSlice} from '@reduxjs/toolkit';

import {projectDataStored} from '../projects/projectActions.js';
import {putAbsentRecords} from '../recordTables.js';

export const sketchesSlice = createSlice({
  name: 'sketches',
  initialState: {},
  reducers: {
    sketchStored(sketches, {payload: sketch}) {
      sketches[sketch.id] = sketch;
    },

    sketchRenamed(sketches, {payload: {id, title}}) {
      sketches[id].title = title;
    },

    /** Dispatch it through `deleteSketch`, which also detaches the sketch and deletes its file. */
    sketchDeleted(sketches, {payload: id}) {
      delete sketches[id];
    },
  },
  extraReducers: builder =>
    builder.addCase(projectDataStored, (sketches, {payload}) => {
      putAbsentRecords(sketches, payload.sketches);
    }),
});

export const {sketchDeleted, sketchRenamed, sketchStored} =
  sketchesSlice.actions;

/** The sketches from the library and the camera, newest first. */
export const selectUserSketches = createSelector(
  [state => state.sketches],
  sketches =>
    Object.values(sketches)
      .filter(sketch => sketch.source !== 'builtin')
      .reverse(),
);

export function selectItemsWithSketch(state, sketchId) {
  return Object.values(state.items).filter(item => item.sketchId === sketchId);
}
