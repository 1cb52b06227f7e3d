import {GONE_RULE} from '../../../../contract/itemLife';
import type {Item} from '../../../../contract/items';
import {formatAgo} from '../../../format/time';
import {Notice} from '../../../ui';

/** What became of an item that was taken or has expired. */
export function EndingNotice({item, now}: {item: Item; now: Date}) {
  if (item.status === 'taken') {
    return (
      <Notice
        icon="leaf"
        tone="green"
        message="This found a new home, and stayed out of landfill."
      />
    );
  }
  const when = formatAgo(item.expires_at, now);
  const saidGone =
    item.location_type === 'kerb' && item.gone_reports >= GONE_RULE.reports;
  return (
    <Notice
      icon="hourglass-outline"
      message={
        saidGone
          ? `Neighbours say it’s gone. It left the map ${when}.`
          : `This post expired ${when}.`
      }
    />
  );
}
