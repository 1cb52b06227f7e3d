import sql from 'sql-template-tag';
import {z} from 'zod';
import {authProviderSchema} from '../../../contract/account';
import {inTransaction, type Call} from '../../context';
import {defineJob} from '../../jobs/job';
import {deletePhotos} from '../photos/removal';
import {leaveThreads} from '../reservations/parting';
import {lockViewerForDeletion} from '../users/queries';
import {deleteUser} from './queries';

export const revokeSignIn = defineJob({
  name: 'revoke_sign_in',
  payload: z.object({provider: authProviderSchema, token: z.string()}),
  async run({identity}, {provider, token}) {
    await identity[provider].revoke?.(token);
  },
});

/** All or nothing. The files and Apple's revocation follow as jobs, which retry. */
export function deleteAccount(call: Call): Promise<void> {
  return inTransaction(call, async tx => {
    const {
      id,
      auth_provider: provider,
      revocation_token: token,
    } = await lockViewerForDeletion(tx);
    await leaveThreads(tx);
    await deletePhotos(tx.db, sql`owner_id = ${id}`);
    await deleteUser(tx.db, id);
    await revokeSignIn.enqueue(tx.db, token ? [{provider, token}] : []);
  });
}
