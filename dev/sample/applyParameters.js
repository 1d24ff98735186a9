import {projectDataStored} from '../../mobile/src/store/projects/projectActions.js';
import {settingsChanged} from '../../mobile/src/store/settings/settingsSlice.js';
import {addSamplePhotos} from './addSamplePhotos.js';
import {addSampleSketches} from './addSampleSketches.js';
import {applySampleAccount} from './applySampleAccount.js';
import {buildSampleProjects} from './buildSampleProjects.js';

async function addSampleProjects(context) {
  const {language, parameters, store} = context;
  const textSetName = parameters.get('sample') === 'long' ? 'long' : language;
  for (const projectData of buildSampleProjects(textSetName)) {
    store.dispatch(projectDataStored(projectData));
  }
  await addSampleSketches(context);
  if (parameters.has('photos')) {
    await addSamplePhotos(context);
  }
}

/** Applies the URL's `parameters` to `store`. docs/development.md lists them. */
export async function applyParameters({parameters, services, store}) {
  const language = services.device.getLanguageCode() === 'ja' ? 'ja' : 'en';
  const context = {language, parameters, services, store};

  if (parameters.has('theme')) {
    store.dispatch(settingsChanged({theme: parameters.get('theme')}));
  }
  if (parameters.has('sample') || parameters.has('skipWelcome')) {
    store.dispatch(settingsChanged({hasSeenWelcome: true}));
  }
  if (parameters.has('sample') && !store.getState().projects.road) {
    await addSampleProjects(context);
  }
  await applySampleAccount(context);
}
