import type {Page} from '../../../contract/fields';
import type {Point} from '../../../contract/geo';
import type {Item, ItemDetail} from '../../../contract/items';
import type {Call} from '../../context';
import {timeKey, toPage} from '../../db/paging';
import {findSharedPlace} from '../threads/addresses';
import {requireVisibleItem} from './access';
import {hasReportedGone} from './goneQueries';
import {findOwnItems} from './queries';
import {itemView} from './views';

export async function getItem(
  call: Call,
  id: string,
  origin: Point | null = null,
): Promise<ItemDetail> {
  const item = await requireVisibleItem(call, id);
  const mine = item.owner_id === call.viewer.id;
  const shared =
    !mine && item.location_type === 'home'
      ? await findSharedPlace(call, id)
      : null;
  return {
    ...itemView(item, {mine, now: call.now, origin, shared}),
    address_shared: Boolean(shared),
    reported_gone: item.gone_reports > 0 && (await hasReportedGone(call, id)),
  };
}

export async function listOwnItems(
  call: Call,
  {cursor}: {cursor?: string},
): Promise<Page<'items', Item>> {
  const {rows, next_cursor} = toPage(await findOwnItems(call, cursor), item =>
    timeKey(item.created_at, item.id),
  );
  return {
    items: rows.map(item => itemView(item, {mine: true, now: call.now})),
    next_cursor,
  };
}
