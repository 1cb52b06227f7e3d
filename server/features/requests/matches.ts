import type {Page} from '../../../contract/fields';
import type {Item} from '../../../contract/items';
import type {WantedRequest} from '../../../contract/requests';
import type {Call} from '../../context';
import {timeKey, toPage} from '../../db/paging';
import {requireVisibleItem} from '../items/access';
import {itemView} from '../items/views';
import {requireOwnPost} from '../posts/access';
import {findMatchingItems, findMatchingRequests} from './matchQueries';
import {requestPage, requireVisibleRequest} from './reading';

/** For a seeker: the items nearby that may be what they asked for. */
export async function listMatches(
  call: Call,
  id: string,
  cursor: string | undefined,
): Promise<Page<'items', Item>> {
  await requireOwnPost(call, {type: 'request', id});
  const request = await requireVisibleRequest(call, id);
  const {rows, next_cursor} = toPage(
    await findMatchingItems(call, request, cursor),
    item => timeKey(item.created_at, item.id),
  );
  const viewpoint = {mine: false, now: call.now, origin: request};
  return {items: rows.map(item => itemView(item, viewpoint)), next_cursor};
}

/** For a giver: the neighbours who are looking for such a thing. */
export async function listSeekers(
  call: Call,
  id: string,
  cursor: string | undefined,
): Promise<Page<'requests', WantedRequest>> {
  await requireOwnPost(call, {type: 'item', id});
  const item = await requireVisibleItem(call, id);
  return requestPage(
    call,
    await findMatchingRequests(call, item, cursor),
    item,
  );
}
