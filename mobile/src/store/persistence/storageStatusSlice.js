import {createSlice} from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    hasReadFailed: false,
    isVersionUnsupported: false,
    hasWriteFailed: false,
  },
  reducers: {
    storageReadFailed(status, {payload: errorCode}) {
      status.hasReadFailed = true;
      status.isVersionUnsupported = errorCode === 'storeVersionUnsupported';
    },
    storageWriteSettled(status, {payload: {hasFailed}}) {
      status.hasWriteFailed = hasFailed;
    },
  },
});

export const {storageReadFailed, storageWriteSettled} =
  storageStatusSlice.actions;

export const selectStorageStatus = state => state.storageStatus;
export const selectIsStoreLoaded = state => state._persist.rehydrated;
