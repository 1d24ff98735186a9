import {accountRoutes} from '../features/account/routes.js';
import {blackboardRoutes} from '../features/blackboards/routes.js';
import {cameraRoutes} from '../features/camera/routes.js';
import {deliveryRoutes} from '../features/delivery/routes.js';
import {exportRoutes} from '../features/exports/routes.js';
import {ledgerRoutes} from '../features/ledger/routes.js';
import {measurementRoutes} from '../features/measurements/routes.js';
import {ProjectListScreen} from '../features/projects/list/ProjectListScreen.js';
import {projectRoutes} from '../features/projects/routes.js';
import {recoveryRoutes} from '../features/recovery/routes.js';
import {settingsRoutes} from '../features/settings/routes.js';
import {sketchRoutes} from '../features/sketches/routes.js';
import {renderWithFocusedStore} from './FocusedStoreProvider.js';
import {ProjectTabs} from './ProjectTabs.js';

function withFocusedStore(route) {
  return {...route, layout: renderWithFocusedStore};
}

/** The root stack's screens, each as `{name, component, options}`. */
export const ROUTES = [
  withFocusedStore({name: 'ProjectList', component: ProjectListScreen}),
  {name: 'Project', component: ProjectTabs},
  ...accountRoutes,
  ...blackboardRoutes,
  ...cameraRoutes,
  ...deliveryRoutes.map(withFocusedStore),
  ...exportRoutes,
  ...ledgerRoutes,
  ...measurementRoutes,
  ...projectRoutes,
  ...recoveryRoutes,
  ...settingsRoutes,
  ...sketchRoutes,
];
