import {flushStore} from '../../mobile/src/store/persistence/flushStore.js';
import {projectDataStored} from '../../mobile/src/store/projects/projectActions.js';
import {createFakeServices} from '../fakes/createFakeServices.js';
import {loadStore} from './loadStore.js';

/** A loaded store on fake services that holds `projectData` and the result of `actions`. */
export async function createTestStore({
  services = createFakeServices(),
  projectData,
  actions = [],
} = {}) {
  const store = await loadStore(services);
  if (projectData) {
    store.dispatch(projectDataStored(projectData));
  }
  for (const action of actions) {
    await store.dispatch(action);
  }
  await store.dispatch(flushStore());
  return {services, store};
}
