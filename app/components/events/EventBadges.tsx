import {
  EVENT_TYPE_LABELS,
  type EventStatus,
  type LocalEvent,
} from '../../../contract/events';
import {useNow} from '../../services/useNow';
import {Badge, Inline, type BadgeProps} from '../../ui';
import {isStillOn, statusAt} from './eventTimes';
import {EVENT_LOOKS, FOOD_KIND_LABELS} from './labels';

const STATUS_BADGES: Record<EventStatus, BadgeProps> = {
  upcoming: {label: 'Upcoming', icon: 'time', tone: 'blue'},
  live: {label: 'On now', icon: 'radio-button-on', tone: 'green', solid: true},
  ended: {label: 'Ended', icon: 'moon'},
  cancelled: {label: 'Cancelled', icon: 'close-circle', tone: 'danger'},
};

interface Props {
  event: LocalEvent;
  /** Elsewhere than in My posts, it goes without saying. */
  saysUpcoming?: boolean;
}

export function EventBadges({event, saysUpcoming}: Props) {
  const now = useNow();
  const status = statusAt(event, now);
  const stillOn = isStillOn(event, now);
  const {icon, tone} = EVENT_LOOKS[event.type];
  return (
    <Inline wrap gap={6}>
      <Badge
        label={EVENT_TYPE_LABELS[event.type]}
        icon={icon}
        tone={stillOn ? tone : 'neutral'}
      />
      {stillOn && event.food_kind && (
        <Badge label={FOOD_KIND_LABELS[event.food_kind]} />
      )}
      {(status !== 'upcoming' || saysUpcoming) && (
        <Badge {...STATUS_BADGES[status]} />
      )}
    </Inline>
  );
}
