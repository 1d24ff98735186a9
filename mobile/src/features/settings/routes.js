import {AboutScreen} from './AboutScreen.js';
import {DeleteAccountScreen} from './DeleteAccountScreen.js';
import {SettingsScreen} from './SettingsScreen.js';

export const settingsRoutes = [
  {name: 'Settings', component: SettingsScreen},
  {name: 'About', component: AboutScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
];
