import sql from 'sql-template-tag';
import type {Point} from '../../../contract/geo';
import type {Message} from '../../../contract/messages';
import {
  isGiverIn,
  type AddressShare,
  type Thread,
} from '../../../contract/threads';
import type {Call} from '../../context';
import {invalid, Problem} from '../../problem';
import {findItems} from '../items/queries';
import {requireThread} from './access';
import {blankAddresses} from './messageQueries';
import {sendMessage} from './messages';

function requireGiver(thread: Thread) {
  if (!isGiverIn(thread)) {
    throw new Problem('not_allowed', 'Only the giver can share an address.');
  }
}

async function pinOf(
  tx: Call,
  thread: Thread,
  {lat, lng}: AddressShare,
): Promise<Point> {
  if (lat !== undefined && lng !== undefined) {
    return {lat, lng};
  }
  const [item] = await findItems(tx, [thread.parent_id]);
  if (!item) {
    throw invalid({lat: 'Put the pin where the address is.'});
  }
  return {lat: item.lat, lng: item.lng};
}

/** A thread holds one address at a time, so a correction withdraws the last. */
export function shareAddress(
  call: Call,
  threadId: string,
  share: AddressShare,
): Promise<Message> {
  return sendMessage(call, threadId, async (tx, thread) => {
    requireGiver(thread);
    const pin = await pinOf(tx, thread, share);
    await blankAddresses(tx, sql`thread_id = ${threadId}`);
    return {kind: 'address', place: {address: share.address, ...pin}};
  });
}

export async function withdrawAddress(
  call: Call,
  threadId: string,
): Promise<Thread> {
  requireGiver(await requireThread(call, threadId));
  await blankAddresses(call, sql`thread_id = ${threadId}`);
  return requireThread(call, threadId);
}
