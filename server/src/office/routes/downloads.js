import {sanitizeFileName} from '@sokuten/core';
import {Router} from 'express';

import {findSharedEntries} from '../../db/transferContents.js';
import {getPartPath, readPartEntry} from '../../exports/exportFiles.js';
import {assertFound} from '../assertFound.js';

export function createDownloadRouter({database, exportDirectory}) {
  const router = Router();

  router.get('/csv', async ({transfer}, response) => {
    const {senderId, parts, project} = transfer;
    const partId = parts[0].id;
    const {csvEntry} = await findSharedEntries(database, partId);
    const bytes = await readPartEntry(exportDirectory, {
      senderId,
      partId,
      zipEntry: csvEntry,
    });
    response.attachment(`${sanitizeFileName(project.name)}.csv`).send(bytes);
  });

  router.get('/parts/:partNumber', ({transfer, params}, response) => {
    const {senderId, parts, partCount, project} = transfer;
    const part = parts.find(
      ({partNumber}) => String(partNumber) === params.partNumber,
    );
    assertFound(part, 'partNumber');

    const suffix = partCount > 1 ? ` (${part.partNumber}-${partCount})` : '';
    response.download(
      getPartPath(exportDirectory, {senderId, partId: part.id}),
      `${sanitizeFileName(project.name)}${suffix}.zip`,
      // EXPORT_DIRECTORY may lie under a directory such as `.local`.
      {dotfiles: 'allow'},
    );
  });

  return router;
}
