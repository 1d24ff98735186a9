import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    theme: 'navy',
    // null follows the phone's language.
    language: null,
    hasSeenWelcome: false,
    isLocationEnabled: false,
    defaultResolutionId: 'cals-2',
    cameraOptions: {},
    blackboardPlacements: {portrait: null, landscape: null},
  },
  reducers: {
    settingsChanged(settings, {payload: changes}) {
      Object.assign(settings, changes);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;

export const selectSettings = state => state.settings;
