import {BackupScreen} from './backup/BackupScreen.js';
import {RestoreScreen} from './backup/RestoreScreen.js';
import {TransferScreen} from './transfer/TransferScreen.js';

export const exportRoutes = [
  {name: 'Transfer', component: TransferScreen},
  {name: 'Backup', component: BackupScreen},
  {name: 'Restore', component: RestoreScreen},
];
