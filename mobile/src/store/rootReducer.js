import {combineReducers} from '@reduxjs/toolkit';

import {accountSlice} from './account/accountSlice.js';
import {customBlackboardsSlice} from './customBlackboards/customBlackboardsSlice.js';
import {exportJobsSlice} from './exportJobs/exportJobsSlice.js';
import {licenseSlice} from './license/licenseSlice.js';
import {storageStatusSlice} from './persistence/storageStatusSlice.js';
import {itemsSlice} from './projects/itemsSlice.js';
import {projectsSlice} from './projects/projectsSlice.js';
import {workTypesSlice} from './projects/workTypesSlice.js';
import {settingsSlice} from './settings/settingsSlice.js';
import {sketchesSlice} from './sketches/sketchesSlice.js';
import {sketchPackSlice} from './sketches/sketchPackSlice.js';

export const rootReducer = combineReducers({
  account: accountSlice.reducer,
  customBlackboards: customBlackboardsSlice.reducer,
  exportJobs: exportJobsSlice.reducer,
  items: itemsSlice.reducer,
  license: licenseSlice.reducer,
  projects: projectsSlice.reducer,
  settings: settingsSlice.reducer,
  sketches: sketchesSlice.reducer,
  sketchPack: sketchPackSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
  workTypes: workTypesSlice.reducer,
});
