import {createNavigationContainerRef} from '@react-navigation/native';
import {registerRootComponent} from 'expo';

import {App} from '../mobile/src/App.js';
import {loadStore} from '../test/helpers/loadStore.js';
import {applyParameters} from './sample/applyParameters.js';
import {createPreviewServices} from './services/createPreviewServices.js';
import {simulateFontScale} from './simulateFontScale.js';

async function startPreview() {
  const parameters = new URLSearchParams(location.search);
  const services = await createPreviewServices(parameters);
  const store = await loadStore(services);
  await applyParameters({parameters, services, store});
  if (parameters.has('fontScale')) {
    simulateFontScale(Number(parameters.get('fontScale')));
  }

  const navigationRef = createNavigationContainerRef();
  // For browser tests and the developer console.
  window.preview = {navigationRef, services, store};
  registerRootComponent(() => (
    <App services={services} store={store} navigationRef={navigationRef} />
  ));
}

startPreview();
