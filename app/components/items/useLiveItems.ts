import {useQueryClient} from '@tanstack/react-query';
import {useLiveFrame} from '../../services/live/hooks';
import {applyLiveChange} from './queries';

export function useLiveItems(): void {
  const queryClient = useQueryClient();
  useLiveFrame('item.updated', ({item}) => applyLiveChange(queryClient, item));
}
