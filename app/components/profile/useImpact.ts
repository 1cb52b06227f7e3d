import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {Impact} from '../../../contract/account';
import {api} from '../../services/api/client';

/** Fetched again each time Profile comes to the front. */
export function useImpact() {
  return useQuery({
    queryKey: ['impact'],
    queryFn: () => api.get<Impact>('/me/impact'),
    enabled: useIsFocused(),
    meta: {persist: true},
  });
}
