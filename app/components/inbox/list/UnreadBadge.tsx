import {useInfiniteQuery} from '@tanstack/react-query';
import {CountBadge} from '../../../ui';
import {inboxQuery} from '../queries';

export function UnreadBadge() {
  const {data: count = 0} = useInfiniteQuery({
    ...inboxQuery,
    select: ({pages}) => pages[0]?.unread_count,
  });
  return <CountBadge count={count} />;
}
