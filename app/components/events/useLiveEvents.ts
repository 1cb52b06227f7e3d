import {useLiveFrame} from '../../services/live/hooks';
import {useStoreEvent} from './queries';

export function useLiveEvents(): void {
  const store = useStoreEvent();
  useLiveFrame('event.created', ({event}) => store(event));
  useLiveFrame('event.updated', ({event}) => store(event));
}
