import {z} from 'zod';

import {findVisibleTransfer} from '../../db/receivedTransfers.js';
import {assertFound} from '../assertFound.js';

const uuidSchema = z.uuid();

/** Sets `request.transfer`. Another account's transfer is answered like one that does not exist. */
export function requireVisibleTransfer({database}) {
  return async (request, response, next) => {
    const {data: transferId} = uuidSchema.safeParse(request.params.transferId);
    request.transfer =
      transferId &&
      (await findVisibleTransfer(database, request.user.id, transferId));
    assertFound(request.transfer, 'transferId');
    next();
  };
}
