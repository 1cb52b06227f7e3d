import {addHours} from 'date-fns/addHours';
import type {ReactNode} from 'react';
import {ENDING_SOON_HOURS, statusAt} from '../../../contract/itemLife';
import type {Item} from '../../../contract/items';
import {formatTimeLeft} from '../../format/time';
import {Badge, Inline} from '../../ui';
import {LOCATION_TYPES} from './labels';

const ENDINGS = {
  taken: {label: 'Taken', icon: 'checkmark-done', tone: 'green'},
  expired: {label: 'Expired', icon: 'hourglass-outline'},
  removed: {label: 'Removed', icon: 'trash-outline'},
} as const;

interface Props {
  item: Item;
  now: Date;
  /** More badges for the same row. */
  children?: ReactNode;
}

function StateBadges({item, now}: Props) {
  const status = statusAt(item, now);
  if (status !== 'active') {
    return <Badge {...ENDINGS[status]} />;
  }
  const soon = addHours(now, ENDING_SOON_HOURS[item.location_type]);
  return (
    <>
      {item.reserved && <Badge label="Reserved" icon="bookmark" tone="amber" />}
      {new Date(item.expires_at) <= soon && (
        <Badge
          label={`Ends in ${formatTimeLeft(item.expires_at, now)}`}
          icon="time"
          tone="amber"
        />
      )}
    </>
  );
}

export function ItemBadges({item, now, children}: Props) {
  return (
    <Inline wrap gap={6}>
      <Badge {...LOCATION_TYPES[item.location_type]} />
      <StateBadges item={item} now={now} />
      {children}
    </Inline>
  );
}
