import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {EVENT_TYPE_LABELS, type LocalEvent} from '../../../contract/events';
import type {Item} from '../../../contract/items';
import type {Photo} from '../../../contract/photos';
import {appLink} from '../../../contract/sharing';

/** All that the public learns of a post: no poster, street or coordinates. */
export interface PublicPost {
  title: string;
  tag: string;
  suburb: string;
  when?: string;
  photo?: Photo;
  appLink: string;
}

const ENDINGS: Partial<Record<(Item | LocalEvent)['status'], string>> = {
  taken: 'Already taken',
  expired: 'No longer listed',
  ended: 'Ended',
  cancelled: 'Cancelled',
};

export function publicItemView(item: Item, suburb: string): PublicPost {
  return {
    title: item.title,
    tag: ENDINGS[item.status] ?? 'Free to collect',
    suburb,
    photo: item.photos[0],
    appLink: appLink({type: 'item', id: item.id}),
  };
}

export function publicEventView(event: LocalEvent, suburb: string): PublicPost {
  const start = new TZDate(event.starts_at, event.time_zone);
  return {
    title: event.title,
    tag: ENDINGS[event.status] ?? EVENT_TYPE_LABELS[event.type],
    suburb,
    when: format(start, 'EEEE d MMMM, h:mm aaa'),
    photo: event.photos[0],
    appLink: appLink({type: 'event', id: event.id}),
  };
}
