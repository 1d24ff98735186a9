import {runTransaction} from '../db/database.js';
import {deleteTransferRow, lockSender} from '../db/transfers.js';
import {deletePartFiles} from './exportFiles.js';

/** Deletes a transfer's rows, then its files. Deletes nothing unless `senderId` sent it. */
export async function deleteTransfer(
  {database, exportDirectory},
  {transferId, senderId},
) {
  const partIds = await runTransaction(database, async client => {
    await lockSender(client, senderId);
    return deleteTransferRow(client, {transferId, senderId});
  });
  await deletePartFiles(exportDirectory, {senderId, partIds});
}
