import {addMinutes} from 'date-fns/addMinutes';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Timestamp} from '../../../../contract/fields';
import type {Thread} from '../../../../contract/threads';
import {useServices} from '../../../services/useServices';
import {Chip} from '../../../ui';
import {useCalendarEntry} from '../../calendar/useCalendarEntry';

const PICKUP_MINUTES = 30;

interface Props {
  thread: Thread;
  title: string;
  pickupAt: Timestamp;
  style: StyleProp<ViewStyle>;
}

export function PickupCalendarChip({thread, title, pickupAt, style}: Props) {
  const {clock} = useServices();
  const {added, adding, add} = useCalendarEntry(thread.id, {
    title: `Collect: ${title}`,
    startsAt: new Date(pickupAt),
    endsAt: addMinutes(pickupAt, PICKUP_MINUTES),
    timeZone: clock.timeZone(),
    location: thread.shared_place?.address ?? '',
    notes: 'Reserved for you on Kerbfind. The details are in Messages.',
  });
  return (
    <Chip
      label={added ? 'Added' : 'Add to calendar'}
      icon={added ? 'checkmark-circle' : 'calendar-outline'}
      kind={added ? 'tinted' : 'outline'}
      tone="green"
      disabled={adding}
      style={style}
      onPress={add}
    />
  );
}
