import {useLiveFrame} from '../../services/live/hooks';
import {useSendCalendarAdds} from './calendarAdds';
import {useStoreEvent} from './queries';

export function EventEffects() {
  const store = useStoreEvent();
  useLiveFrame('event.created', ({event}) => store(event));
  useLiveFrame('event.updated', ({event}) => store(event));
  useSendCalendarAdds();
  return null;
}
