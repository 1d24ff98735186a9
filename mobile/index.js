import {registerRootComponent} from 'expo';

import {App} from './src/App.js';
import {createPhoneServices} from './src/services/createPhoneServices.js';
import {createStore} from './src/store/createStore.js';

const services = createPhoneServices();
// One store per process: Android mounts the root again when it recreates the activity.
const store = createStore(services);

registerRootComponent(() => <App services={services} store={store} />);
