import {compact} from 'es-toolkit';
import type {PushMessage} from '../../../contract/push';
import type {NewItemRow} from './matching';

const WHERE = {kerb: 'On the kerb', home: 'From a home'};

export function alertView(item: NewItemRow): PushMessage {
  return {
    title: `Free nearby: ${item.title}`,
    body: compact([WHERE[item.location_type], item.approx_address]).join(' · '),
    data: {type: 'item', id: item.id},
  };
}
