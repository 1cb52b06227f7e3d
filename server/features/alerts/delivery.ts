import {z} from 'zod';
import {idSchema} from '../../../contract/fields';
import {inTransaction} from '../../context';
import {defineJob} from '../../jobs/job';
import {notify} from '../push/service';
import {claimRecipients, findNewItem} from './matching';
import {alertView} from './views';

/** Queue it in the transaction that creates the item. */
export const sendAlerts = defineJob({
  name: 'send_alerts',
  payload: z.object({itemId: idSchema}),
  maxAttempts: 8,
  run: (work, {itemId}) =>
    inTransaction(work, async tx => {
      const item = await findNewItem(tx, itemId);
      if (item) {
        await notify(tx.db, await claimRecipients(tx, itemId), alertView(item));
      }
    }),
});
