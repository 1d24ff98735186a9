import {LicenseScreen} from './LicenseScreen.js';
import {WelcomeScreen} from './WelcomeScreen.js';

export const accountRoutes = [
  {name: 'Welcome', component: WelcomeScreen},
  {name: 'License', component: LicenseScreen},
];
