import {chunk} from 'es-toolkit';
import {z} from 'zod';
import {idSchema} from '../../../contract/fields';
import {pushMessageSchema, type PushMessage} from '../../../contract/push';
import type {Database} from '../../db/database';
import {defineJob} from '../../jobs/job';
import {fitPush} from './compose';
import {dropPushToken, findPushableSessions, findPushTokens} from './queries';

/** APNs takes many pushes at once, so a crowd needn't wait out one round trip each. */
const PHONES_PER_JOB = 200;

const deliverySchema = z.object({
  sessionId: idSchema,
  message: pushMessageSchema,
});

// It reads the tokens when it runs, so that a push still queued at sign-out goes nowhere.
export const sendPushes = defineJob({
  name: 'send_pushes',
  payload: z.object({deliveries: z.array(deliverySchema)}),
  maxAttempts: 10,
  async run({db, pushSender}, {deliveries}): Promise<void> {
    const tokens = await findPushTokens(
      db,
      deliveries.map(({sessionId}) => sessionId),
    );
    const results = await Promise.allSettled(
      deliveries.map(async ({sessionId, message}) => {
        const token = tokens.get(sessionId);
        if (token && (await pushSender.send(token, message)) === 'dead_token') {
          await dropPushToken(db, token);
        }
      }),
    );

    // A retry must repeat nothing, so this job fails only if it sent none.
    if (results.every(result => result.status === 'rejected')) {
      throw results[0]?.reason;
    }
    await queue(
      db,
      deliveries.filter((_, index) => results[index]?.status === 'rejected'),
    );
  },
});

function queue(
  db: Database,
  deliveries: z.output<typeof deliverySchema>[],
): Promise<void> {
  return sendPushes.enqueue(
    db,
    chunk(deliveries, PHONES_PER_JOB).map(batch => ({deliveries: batch})),
  );
}

/** Queues each user's push to every phone that they are signed in on, once each. */
export async function notifyEach(
  db: Database,
  pushes: {userId: string; message: PushMessage}[],
): Promise<void> {
  const messages = new Map(pushes.map(push => [push.userId, push.message]));
  const sessions = await findPushableSessions(db, [...messages.keys()]);
  await queue(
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
