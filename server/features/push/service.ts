import {z} from 'zod';
import {idSchema} from '../../../contract/fields';
import {pushMessageSchema, type PushMessage} from '../../../contract/push';
import type {Database} from '../../db/database';
import {defineJob} from '../../jobs/job';
import {fitPush} from './compose';
import {dropPushToken, findPushableSessions, findPushToken} from './queries';

// One job per phone, so that a retry repeats nothing. It reads the token when it
// runs, so that a push still queued at sign-out goes nowhere.
export const sendPush = defineJob({
  name: 'send_push',
  payload: z.object({sessionId: idSchema, message: pushMessageSchema}),
  maxAttempts: 10,
  async run({db, pushSender}, {sessionId, message}) {
    const token = await findPushToken(db, sessionId);
    if (token && (await pushSender.send(token, message)) === 'dead_token') {
      await dropPushToken(db, token);
    }
  },
});

/** Queues a push to each phone that these users are signed in on, once each. */
export async function notify(
  db: Database,
  userIds: string[],
  composed: PushMessage,
): Promise<void> {
  const message = fitPush(composed);
  const sessions = await findPushableSessions(db, userIds);
  await sendPush.enqueue(
    db,
    sessions.map(session => ({sessionId: session.id, message})),
  );
}
