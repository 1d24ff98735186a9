import {parseArgs} from 'node:util';

import {normalizeLicenseKey} from '@sokuten/core';
import {z} from 'zod';

import {issueLicense} from '../src/accounts/licensing.js';
import {formatCode} from '../src/accounts/randomCodes.js';
import {runWithDatabase} from '../src/db/database.js';
import {
  listLicenses,
  revokeLicense,
  updateLicenseExpiry,
} from '../src/db/licenses.js';
import {runCommand} from './runCommand.js';

const USAGE = `Usage: npm run license -w server -- COMMAND
  issue --holder NAME --expires YYYY-MM-DD
  renew --key KEY --expires YYYY-MM-DD
  revoke --key KEY
  list`;

const OPTIONS = {
  holder: {type: 'string'},
  expires: {type: 'string'},
  key: {type: 'string'},
};

function readOption(options, name) {
  if (!options[name]) {
    throw new Error(`--${name} is required\n${USAGE}`);
  }
  return options[name];
}

/** A key is valid through the last second of its expiry date in Japan. */
function readExpiry(options) {
  const date = readOption(options, 'expires');
  if (!z.iso.date().safeParse(date).success) {
    throw new Error(`--expires must be a date as YYYY-MM-DD, got ${date}`);
  }
  return new Date(`${date}T23:59:59+09:00`);
}

function readKey(options) {
  return normalizeLicenseKey(readOption(options, 'key'));
}

function formatLicense({key, status, expiresAt, holderName}) {
  const [expiryDate] = expiresAt.toISOString().split('T');
  return [formatCode(key), status, expiryDate, holderName].join('\t');
}

function changeLicense(database, commandName, options) {
  switch (commandName) {
    case 'issue':
      return issueLicense(database, {
        holderName: readOption(options, 'holder'),
        expiresAt: readExpiry(options),
      });
    case 'renew':
      return updateLicenseExpiry(
        database,
        readKey(options),
        readExpiry(options),
      );
    case 'revoke':
      return revokeLicense(database, readKey(options));
    default:
      throw new Error(USAGE);
  }
}

async function runLicenseCommand(database) {
  const {positionals, values} = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  const [commandName] = positionals;
  if (commandName === 'list') {
    const licenses = await listLicenses(database);
    return licenses.map(formatLicense).join('\n');
  }

  const license = await changeLicense(database, commandName, values);
  if (!license) {
    throw new Error('--key matches no license');
  }
  return formatLicense(license);
}

await runCommand(databaseUrl =>
  runWithDatabase(databaseUrl, runLicenseCommand),
);
