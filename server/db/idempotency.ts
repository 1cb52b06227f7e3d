import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {inTransaction, type Call} from '../context';

/**
 * Runs `create` in a transaction with a new id, and resolves that id. A repeat
 * of the call's idempotency key waits for the first try and resolves its id.
 */
export function createOnce(
  call: Call,
  create: (tx: Call, id: string) => Promise<void>,
): Promise<string> {
  return inTransaction(call, async tx => {
    const newId = randomUUID();
    // A user who has just been deleted gets no key, and `create` refuses them.
    const kept = call.idempotencyKey
      ? await tx.db.first<{id: string}>(sql`
          insert into idempotency_keys (user_id, key, record_id)
          select id, ${call.idempotencyKey}, ${newId} from users where id = ${call.viewer.id}
          on conflict (user_id, key) do update set key = excluded.key
          returning record_id as id`)
      : undefined;
    const id = kept?.id ?? newId;
    if (id === newId) {
      await create(tx, id);
    }
    return id;
  });
}
