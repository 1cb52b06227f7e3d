import {useIsFocused} from '@react-navigation/native';
import {useLiveSubscription} from '../../services/live/hooks';

/**
 * Hears of a post and its comments while this screen is in front, and says whether it
 * does. A socket watches one post, so a query enabled by that catches up on return.
 */
export function useWatchPost(id: string): boolean {
  const inFront = useIsFocused();
  useLiveSubscription(inFront ? {type: 'post.watch', id} : null);
  return inFront;
}
