import {REHYDRATE} from 'redux-persist';

import {flushStore} from '../persistence/flushStore.js';
import {removeDuplicatePhotos} from '../persistence/movedPhotos.js';
import {PERSIST_KEY} from '../persistence/storedValues.js';
import {projectDataStored} from '../projects/projectActions.js';
import {addMissingParents} from './addMissingParents.js';
import {listRecoverableProjects} from './recoveryThunks.js';

const RECORD_TABLE_NAMES = [
  'projects',
  'workTypes',
  'items',
  'sketches',
  'customBlackboards',
];

/** An unreadable item does not say which project lost it, so each may have photos without a record. */
function markRecovered(projects) {
  return Object.fromEntries(
    Object.values(projects).map(project => [
      project.id,
      {...project, isRecovered: true},
    ]),
  );
}

/**
 * Starts the app after a failed read. Records that were readable are kept, since
 * they are at least as new; the recovery files supply the others. Items whose
 * project is unknown go to a new one named `fallbackProjectName`.
 */
export function rebuildStore(fallbackProjectName) {
  return async (dispatch, getState, {crypto, persistence}) => {
    for (const {projectData} of await dispatch(listRecoverableProjects())) {
      dispatch(projectDataStored(projectData));
    }
    const state = {...persistence.getReadableState()};
    for (const name of RECORD_TABLE_NAMES) {
      state[name] = {...getState()[name], ...state[name]};
    }
    const {projects, workTypes} = addMissingParents(state, {
      id: crypto.createUuid(),
      name: fallbackProjectName,
      createdAt: new Date().toISOString(),
    });
    const payload = {
      ...state,
      projects: markRecovered(projects),
      workTypes,
      items: removeDuplicatePhotos(state.items),
    };
    dispatch({type: REHYDRATE, key: PERSIST_KEY, payload});
    await dispatch(flushStore());
  };
}
