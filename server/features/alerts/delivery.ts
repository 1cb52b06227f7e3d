import {z} from 'zod';
import {idSchema} from '../../../contract/fields';
import {inTransaction} from '../../context';
import {defineJob} from '../../jobs/job';
import {findItems} from '../items/queries';
import {itemView} from '../items/views';
import {notify} from '../push/service';
import {claimRecipients} from './matchQueries';
import {alertPush} from './pushes';

/** Queue it in the transaction that creates the item. */
export const sendAlerts = defineJob({
  name: 'send_alerts',
  payload: z.object({itemId: idSchema}),
  maxAttempts: 8,
  run: (work, {itemId}) =>
    inTransaction(work, async tx => {
      const [row] = await findItems(tx, [itemId]);
      const item = row && itemView(row, {mine: false, now: tx.now});
      // It may have gone while the job waited.
      if (item?.status === 'active') {
        await notify(tx.db, await claimRecipients(tx, itemId), alertPush(item));
      }
    }),
});
