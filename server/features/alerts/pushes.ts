import {compact} from 'es-toolkit';
import type {Item} from '../../../contract/items';
import type {PushMessage} from '../../../contract/push';

const WHERE = {kerb: 'On the kerb', home: 'From a home'};

export function alertPush(item: Item): PushMessage {
  return {
    title: `Free nearby: ${item.title}`,
    body: compact([WHERE[item.location_type], item.approx_address]).join(' · '),
    data: {type: 'item', id: item.id},
  };
}
