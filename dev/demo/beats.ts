import {addHours} from 'date-fns/addHours';
import {startOfHour} from 'date-fns/startOfHour';
import type {Call} from '../../server/context';
import {addComment} from '../../server/features/comments/service';
import {cancelEvent} from '../../server/features/events/posting';
import {
  reportGone,
  reportStillThere,
} from '../../server/features/items/freshness';
import {deleteItem} from '../../server/features/items/life';
import {reserve} from '../../server/features/reservations/service';
import {shareAddress} from '../../server/features/threads/addresses';
import {sendMessage} from '../../server/features/threads/messages';
import {readThread} from '../../server/features/threads/service';
import {placeNear} from '../town/placeNear';
import type {Spot} from '../town/plan';
import type {NeighbourName} from './neighbours';
import type {Beat} from './story';

/** Turns an act into a verb that takes who, how many minutes ago, and the act's details. */
function verb<Details extends unknown[]>(
  act: (call: Call, id: string, ...details: Details) => Promise<unknown>,
) {
  return (
    who: NeighbourName,
    minutesAgo: number,
    ...details: Details
  ): Beat => ({
    who,
    minutesAgo,
    act: (call, id) => act(call, id, ...details),
  });
}

export const comments = verb((call, id, body: string) =>
  addComment(call, {type: 'item', id}, body),
);

export const commentsOnEvent = verb((call, id, body: string) =>
  addComment(call, {type: 'event', id}, body),
);

export const seesIt = verb(reportStillThere);

export const findsItGone = verb(reportGone);

export const deletes = verb(deleteItem);

export const cancels = verb(cancelEvent);

export const reads = verb(readThread);

export const writes = verb(async (call, threadId, body: string) => {
  await readThread(call, threadId);
  await sendMessage(call, threadId, () => ({kind: 'text', body}));
});

export const reserves = verb((call, threadId, inHours: number) =>
  reserve(call, threadId, {
    pickup_at: startOfHour(addHours(call.now, inHours)).toISOString(),
  }),
);

export const sharesAddress = verb((call, threadId, spot: Spot) =>
  shareAddress(call, threadId, placeNear(spot)),
);
