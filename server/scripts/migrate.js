import {migrateDatabase} from '../src/db/migrations.js';
import {runCommand} from './runCommand.js';

await runCommand(async databaseUrl => {
  const names = await migrateDatabase(databaseUrl);
  return names.length > 0
    ? `Applied ${names.join(', ')}`
    : 'The database is up to date';
});
