import type {Call} from '../../context';
import {requireVisibleItem} from '../items/access';
import {itemPage} from '../items/reading';
import {requireOwnPost} from '../posts/access';
import {findMatchingItems, findMatchingRequests} from './matchQueries';
import {requestPage, requireVisibleRequest} from './reading';

/** For a seeker: the items nearby that may be what they asked for. */
export async function listMatches(call: Call, id: string, cursor?: string) {
  await requireOwnPost(call, {type: 'request', id});
  const request = await requireVisibleRequest(call, id);
  const found = await findMatchingItems(call, request, cursor);
  return itemPage(call, found, request);
}

/** For a giver: the neighbours who are looking for such a thing. */
export async function listSeekers(call: Call, id: string, cursor?: string) {
  await requireOwnPost(call, {type: 'item', id});
  const item = await requireVisibleItem(call, id);
  const found = await findMatchingRequests(call, item, cursor);
  return requestPage(call, found, item);
}
