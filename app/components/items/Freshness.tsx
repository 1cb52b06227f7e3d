import type {ReactNode} from 'react';
import {statusAt} from '../../../contract/itemLife';
import type {Item} from '../../../contract/items';
import {formatAgo} from '../../format/time';
import {Icon, Inline, Text} from '../../ui';

function lastWordOn({gone_reports, still_there_at}: Item, now: Date) {
  if (gone_reports > 0) {
    const who =
      gone_reports === 1 ? '1 person says' : `${gone_reports} people say`;
    return {
      words: `${who} it’s gone`,
      icon: 'alert-circle',
      color: 'amber',
    } as const;
  }
  return still_there_at
    ? ({
        words: `Still there ${formatAgo(still_there_at, now)}`,
        icon: 'checkmark-circle',
        color: 'green',
      } as const)
    : null;
}

interface Props {
  item: Item;
  now: Date;
  /** Shows while nobody has said either way, and once the item has ended. */
  otherwise?: ReactNode;
}

/** What neighbours last said of an item. */
export function Freshness({item, now, otherwise}: Props) {
  const word = statusAt(item, now) === 'active' && lastWordOn(item, now);
  return word ? (
    <Inline gap={5}>
      <Icon name={word.icon} size={15} color={word.color} />
      <Text variant="detail" color={word.color} strong>
        {word.words}
      </Text>
    </Inline>
  ) : (
    otherwise
  );
}
