import type {Work} from '../../context';
import {findEvents} from '../events/queries';
import {eventView} from '../events/views';
import {findItems} from '../items/queries';
import {itemView} from '../items/views';
import {suburbAt} from '../places/lookup';
import {publicEventView, publicItemView, type PublicPost} from './views';

export async function findPublicItem(
  work: Work,
  id: string,
): Promise<PublicPost | null> {
  const [row] = await findItems(work, [id]);
  if (!row || row.withdrawn) {
    return null;
  }
  const item = itemView(row, {mine: false, now: work.now});
  return publicItemView(item, await suburbAt(work.db, item));
}

export async function findPublicEvent(
  work: Work,
  id: string,
): Promise<PublicPost | null> {
  const [row] = await findEvents(work, [id]);
  if (!row || row.withdrawn) {
    return null;
  }
  const event = eventView(row, {mine: false, now: work.now});
  return publicEventView(event, await suburbAt(work.db, event));
}
