// Each function takes a `server` from `startTestServer`.
import {mkdir, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';

export function uploadPart({request}, {token}, bytes) {
  return request
    .post('/exports')
    .auth(token, {type: 'bearer'})
    .type('application/zip')
    .send(Buffer.from(bytes));
}

export async function listStoredPaths({exportDirectory}) {
  const entries = await readdir(exportDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}

export async function queryColumn({database}, text) {
  const {rows} = await database.query({text, rowMode: 'array'});
  return rows.flat();
}

export async function deleteAllTransfers({database, exportDirectory}) {
  await database.query('DELETE FROM transfers');
  await rm(exportDirectory, {recursive: true});
  await mkdir(exportDirectory);
}
