import {parseArgs} from 'node:util';

import {resetPassword} from '../src/accounts/authentication.js';
import {createPasswordHasher} from '../src/accounts/passwordHasher.js';
import {formatCode, generateCode} from '../src/accounts/randomCodes.js';
import {runWithDatabase} from '../src/db/database.js';
import {runCommand} from './runCommand.js';

const USAGE = 'Usage: npm run reset-password -w server -- --email EMAIL';

// The password is generated, not passed as an argument, to keep it out of shell history.
await runCommand(async databaseUrl => {
  const {email} = parseArgs({options: {email: {type: 'string'}}}).values;
  if (!email) {
    throw new Error(USAGE);
  }

  const password = formatCode(generateCode()).toLowerCase();
  const passwordHasher = createPasswordHasher();
  try {
    await runWithDatabase(databaseUrl, database =>
      resetPassword({database, passwordHasher}, {email, password}),
    );
  } finally {
    await passwordHasher.close();
  }
  return `New password: ${password}`;
});
