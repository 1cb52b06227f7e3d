import type {Page} from '../../../contract/fields';
import type {Point} from '../../../contract/geo';
import type {Item, ItemDetail} from '../../../contract/items';
import type {Call} from '../../context';
import type {RowPage} from '../../db/paging';
import {viewpointOn} from '../posts/views';
import {findSharedPlace} from '../threads/messageQueries';
import {requireVisibleItem} from './access';
import {hasReportedGone} from './goneQueries';
import {findOwnItems, type ItemRow} from './queries';
import {itemView} from './views';

export async function getItem(
  call: Call,
  id: string,
  origin?: Point | null,
): Promise<ItemDetail> {
  const item = await requireVisibleItem(call, id);
  const viewpoint = viewpointOn(call, item, origin);
  const shared =
    !viewpoint.mine && item.location_type === 'home'
      ? await findSharedPlace(call, id)
      : null;
  return {
    ...itemView(item, {...viewpoint, shared}),
    address_shared: Boolean(shared),
    reported_gone: item.gone_reports > 0 && (await hasReportedGone(call, id)),
  };
}

export function itemPage(
  call: Call,
  {rows, next_cursor}: RowPage<ItemRow>,
  origin?: Point,
): Page<'items', Item> {
  const items = rows.map(row => itemView(row, viewpointOn(call, row, origin)));
  return {items, next_cursor};
}

export async function listOwnItems(call: Call, cursor?: string) {
  return itemPage(call, await findOwnItems(call, cursor));
}
