import {ItemOrderScreen, WorkTypeOrderScreen} from './detail/OrderScreens.js';
import {ItemFormScreen} from './forms/ItemFormScreen.js';
import {ProjectFormScreen} from './forms/ProjectFormScreen.js';
import {WorkTypeFormScreen} from './forms/WorkTypeFormScreen.js';

export const projectRoutes = [
  {name: 'ProjectForm', component: ProjectFormScreen},
  {name: 'WorkTypeForm', component: WorkTypeFormScreen},
  {name: 'ItemForm', component: ItemFormScreen},
  {name: 'WorkTypeOrder', component: WorkTypeOrderScreen},
  {name: 'ItemOrder', component: ItemOrderScreen},
];
