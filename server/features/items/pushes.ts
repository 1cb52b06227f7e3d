import type {PushMessage} from '../../../contract/push';
import type {EndingItem} from './expiryQueries';

export function reportedGonePush({id, title}: EndingItem): PushMessage {
  return {
    title: 'Neighbours say it’s gone',
    body: `“${title}” is off the map. If it’s still out there, you can post it again.`,
    data: {type: 'item', id},
  };
}

/**
 * Silent, as it may be 3 am. It replaces the last reminder on the phone, so
 * `count` is of all the owner's items that end soon.
 */
export function endingSoonPush(first: EndingItem, count: number): PushMessage {
  const reminder = {silent: true, collapseId: 'ending-soon'};
  if (count > 1) {
    return {
      ...reminder,
      title: `${count} of your items expire soon`,
      body: `“${first.title}” and ${count - 1} more. Extend them, or mark them taken.`,
      data: {type: 'my_items', id: first.id},
    };
  }
  return {
    ...reminder,
    title: `“${first.title}” expires soon`,
    body: first.extended
      ? 'If it has found a home, mark it taken.'
      : 'Still there? Extend it. Collected? Mark it taken.',
    data: {type: 'item', id: first.id},
  };
}
