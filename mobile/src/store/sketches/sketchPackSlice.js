import {createSlice} from '@reduxjs/toolkit';

/** The pack in memory and the state of its download. It is stored as a file, not with the other slices. */
export const sketchPackSlice = createSlice({
  name: 'sketchPack',
  initialState: {
    sketches: null,
    etag: null,
    isSyncing: false,
    downloadPercent: 0,
    errorCode: null,
  },
  reducers: {
    packSyncStarted(state) {
      state.isSyncing = true;
      state.downloadPercent = 0;
      state.errorCode = null;
    },

    packDownloadProgressed(state, {payload}) {
      const fraction = payload.receivedByteCount / payload.totalByteCount;
      state.downloadPercent = Math.floor(Math.min(fraction, 1) * 100);
    },

    packLoaded(state, {payload: {pack, etag}}) {
      state.sketches = pack.sketches;
      state.etag = etag;
    },

    packSyncEnded(state, {payload: {errorCode}}) {
      state.isSyncing = false;
      state.errorCode = errorCode;
    },
  },
});

export const {
  packDownloadProgressed,
  packLoaded,
  packSyncEnded,
  packSyncStarted,
} = sketchPackSlice.actions;

export const selectSketchPack = state => state.sketchPack;
