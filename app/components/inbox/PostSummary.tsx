import {StyleSheet, View} from 'react-native';
import type {PostType} from '../../../contract/posts';
import type {Thread, ThreadPostState} from '../../../contract/threads';
import {SPACE} from '../../styles';
import {
  Badge,
  Inline,
  Text,
  Thumbnail,
  type BadgeProps,
  type IconName,
} from '../../ui';
import {LOCATION_TYPES, STATE_BADGES} from '../items/labels';

const KINDS: Record<PostType, {label: string; icon: IconName}> = {
  item: {label: 'Item', icon: 'gift-outline'},
  event: {label: 'Event', icon: 'calendar-outline'},
  request: {label: 'Looking For', icon: 'telescope-outline'},
};

const STATES: Record<Exclude<ThreadPostState, 'open'>, BadgeProps> = {
  ...STATE_BADGES,
  fulfilled: {label: 'Fulfilled', icon: 'checkmark-done', tone: 'green'},
  ended: {label: 'Ended', icon: 'hourglass-outline'},
  closed: {label: 'Closed', icon: 'close-circle-outline'},
  cancelled: {label: 'Cancelled', icon: 'close-circle', tone: 'danger'},
};

export function postTitleOf({post}: Thread): string {
  return post?.title ?? 'No longer available';
}

export function PostThumbnail({thread, size}: {thread: Thread; size: number}) {
  const {icon} = KINDS[thread.parent_type];
  return <Thumbnail url={thread.post?.thumb_url} icon={icon} size={size} />;
}

export function PostStateBadge({thread}: {thread: Thread}) {
  const state = thread.post?.state ?? 'open';
  if (state === 'reserved' && thread.reservation && !thread.mine) {
    return <Badge {...STATES.reserved} label="Reserved for you" />;
  }
  return state === 'open' ? null : <Badge {...STATES[state]} />;
}

interface Props {
  thread: Thread;
  /** Where a control beside it already says that it is reserved. */
  omitsState?: boolean;
}

/** The post that a thread is about: its picture, its title, its kind and its state. */
export function PostSummary({thread, omitsState}: Props) {
  const {post, mine} = thread;
  const kind = post?.location_type
    ? LOCATION_TYPES[post.location_type]
    : KINDS[thread.parent_type];
  return (
    <Inline gap={SPACE.md} style={styles.fill}>
      <PostThumbnail thread={thread} size={48} />
      <View style={[styles.fill, styles.words]}>
        <Text strong color={post ? 'text' : 'muted'} numberOfLines={1}>
          {postTitleOf(thread)}
        </Text>
        {post && (
          <Inline wrap gap={6}>
            <Badge {...kind} />
            {!omitsState && <PostStateBadge thread={thread} />}
            {mine && (omitsState || post.state === 'open') && (
              <Text variant="detail" color="muted">
                Your post
              </Text>
            )}
          </Inline>
        )}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, words: {gap: SPACE.xs}});
