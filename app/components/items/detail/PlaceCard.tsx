import type {ItemDetail} from '../../../../contract/items';
import {snapToGrid} from '../../../../contract/privacyGrid';
import {dotted} from '../../../format/words';
import {Text} from '../../../ui';
import {MapCard} from '../../posts/detail/MapCard';
import {LOCATION_TYPES} from '../labels';

function howToGetAddress({status, allow_messages}: ItemDetail) {
  if (status !== 'active') {
    return 'The address stays private.';
  }
  return allow_messages
    ? 'The giver shares the address in a message.'
    : 'The giver isn’t taking messages. Ask in the comments.';
}

function describe(item: ItemDetail): [heading: string, note: string] {
  if (item.location_type === 'kerb') {
    return [
      item.approx_address || 'At the pin',
      'The pin marks the exact spot.',
    ];
  }
  if (item.address_shared) {
    return [
      item.approx_address,
      'The giver shared this address with you only.',
    ];
  }
  return item.mine
    ? [
        'Neighbours see only this area',
        `${item.address || 'Your address'} stays private until you share it.`,
      ]
    : [dotted('Approximate area', item.approx_address), howToGetAddress(item)];
}

export function PlaceCard({item}: {item: ItemDetail}) {
  const {tone} = LOCATION_TYPES[item.location_type];
  const [heading, note] = describe(item);
  // The owner too is shown what everyone else is.
  const approximate = item.location_type === 'home' && !item.address_shared;
  return (
    <MapCard
      point={approximate ? snapToGrid(item) : item}
      approximate={approximate}
      tone={tone}>
      <Text variant="label" color={tone} selectable>
        {heading}
      </Text>
      <Text variant="detail" color="muted">
        {note}
      </Text>
    </MapCard>
  );
}
