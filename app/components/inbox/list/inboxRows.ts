import {groupBy, uniqBy} from 'es-toolkit';
import type {Thread} from '../../../../contract/threads';

/**
 * The user's own post is a `post` row with an `asker` row for each thread. They
 * have just one thread about anyone else's, which is an `enquiry` row.
 */
export interface InboxRow {
  type: 'post' | 'asker' | 'enquiry';
  thread: Thread;
  endsGroup: boolean;
}

/** Groups threads by post, each post standing where its latest thread does. */
export function toInboxRows(threads: Thread[]): InboxRow[] {
  const groups = groupBy(
    uniqBy(threads, ({id}) => id),
    thread => thread.parent_id,
  );
  return Object.values(groups).flatMap(group =>
    group.flatMap((thread, index): InboxRow[] => {
      const endsGroup = index === group.length - 1;
      const row: InboxRow = {
        type: thread.mine ? 'asker' : 'enquiry',
        thread,
        endsGroup,
      };
      return thread.mine && index === 0
        ? [{type: 'post', thread, endsGroup: false}, row]
        : [row];
    }),
  );
}
