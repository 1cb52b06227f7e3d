import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {Point} from '../../../contract/geo';
import {useServices} from '../../services/useServices';

const FOLLOW_EVERY_MS = 10_000;

/** Where the user has walked to. The search stays at `origin`, so that results don't shift. */
export function useWalkingPoint(origin: Point): Point {
  const {locator} = useServices();
  return useQuery({
    queryKey: ['walking', origin],
    async queryFn(): Promise<Point> {
      const result = await locator.locate();
      return result.status === 'found' ? result.fix : origin;
    },
    initialData: origin,
    enabled: useIsFocused(),
    networkMode: 'always',
    staleTime: FOLLOW_EVERY_MS,
    refetchInterval: FOLLOW_EVERY_MS,
  }).data;
}
