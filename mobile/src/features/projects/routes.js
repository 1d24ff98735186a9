import {ItemFormScreen} from './forms/ItemFormScreen.js';
import {ProjectFormScreen} from './forms/ProjectFormScreen.js';
import {WorkTypeFormScreen} from './forms/WorkTypeFormScreen.js';
import {ItemOrderScreen} from './order/ItemOrderScreen.js';
import {WorkTypeOrderScreen} from './order/WorkTypeOrderScreen.js';

export const projectRoutes = [
  {name: 'ProjectForm', component: ProjectFormScreen},
  {name: 'WorkTypeForm', component: WorkTypeFormScreen},
  {name: 'ItemForm', component: ItemFormScreen},
  {name: 'WorkTypeOrder', component: WorkTypeOrderScreen},
  {name: 'ItemOrder', component: ItemOrderScreen},
];
