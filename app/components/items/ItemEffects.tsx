import {useQueryClient} from '@tanstack/react-query';
import {useLiveFrame} from '../../services/live/hooks';
import {applyLiveChange} from './queries';
import {RehomedSheet} from './RehomedSheet';

export function ItemEffects() {
  const queryClient = useQueryClient();
  useLiveFrame('item.updated', ({item}) => applyLiveChange(queryClient, item));
  return <RehomedSheet />;
}
