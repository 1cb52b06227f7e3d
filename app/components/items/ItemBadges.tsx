import type {ReactNode} from 'react';
import {endsSoon, statusAt} from '../../../contract/itemLife';
import type {Item} from '../../../contract/items';
import {formatTimeLeft} from '../../format/time';
import {Badge, Inline} from '../../ui';
import {LOCATION_TYPES, STATE_BADGES} from './labels';

interface Props {
  item: Item;
  now: Date;
  /** Otherwise the time left shows only when it is short. */
  alwaysTimeLeft?: boolean;
  /** More badges for the same row. */
  children?: ReactNode;
}

function StateBadges({item, now, alwaysTimeLeft}: Props) {
  const status = statusAt(item, now);
  if (status !== 'active') {
    return <Badge {...STATE_BADGES[status]} />;
  }
  const soon = endsSoon(item, now);
  return (
    <>
      {item.reserved && <Badge {...STATE_BADGES.reserved} />}
      {(soon || alwaysTimeLeft) && (
        <Badge
          label={`Ends in ${formatTimeLeft(item.expires_at, now)}`}
          icon="time"
          tone={soon ? 'amber' : 'neutral'}
        />
      )}
    </>
  );
}

export function ItemBadges({children, ...props}: Props) {
  return (
    <Inline wrap gap={6}>
      <Badge {...LOCATION_TYPES[props.item.location_type]} />
      <StateBadges {...props} />
      {children}
    </Inline>
  );
}
