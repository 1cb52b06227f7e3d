import {millisecondsInHour} from 'date-fns/constants';
import {useEffect, useMemo, useState} from 'react';
import type {Timestamp} from '../../../contract/fields';
import {useNow} from '../../services/useNow';
import {useServices} from '../../services/useServices';

const endOf = (post: {expires_at: Timestamp}) => Date.parse(post.expires_at);

/** Drops each post at the moment it expires, without waiting to hear of it. */
export function useUnexpired<Post extends {expires_at: Timestamp}>(
  posts: readonly Post[],
): Post[] {
  const {clock} = useServices();
  const [lastExpiry, setLastExpiry] = useState(0);
  const time = Math.max(useNow().getTime(), lastExpiry);
  const current = useMemo(
    () => posts.filter(post => endOf(post) > time),
    [posts, time],
  );

  useEffect(() => {
    const next = Math.min(...current.map(endOf));
    const wait = next - clock.now().getTime();
    if (wait < millisecondsInHour) {
      const timer = setTimeout(() => setLastExpiry(next), wait);
      return () => clearTimeout(timer);
    }
  }, [clock, current]);

  return current;
}
