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

/** Queues each user's push to every phone that they are signed in on, once each. */
export async function notifyEach(
  db: Database,
  pushes: {userId: string; message: PushMessage}[],
): Promise<void> {
  const messages = new Map(pushes.map(push => [push.userId, push.message]));
  const sessions = await findPushableSessions(db, [...messages.keys()]);
  await sendPush.enqueue(
    db,
    sessions.flatMap(({id, user_id}) => {
      const message = messages.get(user_id);
      return message ? {sessionId: id, message: fitPush(message)} : [];
    }),
  );
}

export function notify(
  db: Database,
  userIds: string[],
  message: PushMessage,
): Promise<void> {
  return notifyEach(
    db,
    userIds.map(userId => ({userId, message})),
  );
}
