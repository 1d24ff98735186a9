import {readDatabaseUrl} from '../src/config.js';

/** Prints the result of `command(databaseUrl)`, or its error message with exit code 1. */
export async function runCommand(command) {
  try {
    console.log(await command(readDatabaseUrl(process.env)));
  } catch (error) {
    // A refused connection is an AggregateError, which has a code but no message.
    console.error(error.message || error.code);
    process.exitCode = 1;
  }
}
