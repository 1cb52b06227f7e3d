import {memo, type ComponentProps} from 'react';
import {distanceMetres, type Point} from '../../../contract/geo';
import {ItemCard} from '../items/ItemCard';

type Props = ComponentProps<typeof ItemCard> & {from: Point};

/** Measures the distance itself: an item from a socket or an earlier start has none that is true. */
export const NearbyCard = memo(({item, from, ...card}: Props) => (
  <ItemCard
    {...card}
    item={{...item, distance_m: distanceMetres(from, item)}}
  />
));
