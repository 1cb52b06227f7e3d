import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {summaryOf} from '../../../../contract/messages';
import type {Thread} from '../../../../contract/threads';
import {SPACE} from '../../../styles';
import {CountBadge, Inline, Text, Touchable, useLargeText} from '../../../ui';
import {useShowThread} from '../useOpenThread';

interface Props {
  thread: Thread;
  leading: ReactNode;
  title: string;
  when: string;
  /** A line between the title and the latest message. */
  children?: ReactNode;
}

export function ThreadRow({thread, leading, title, when, children}: Props) {
  const showThread = useShowThread();
  const large = useLargeText();
  const lines = large ? 2 : 1;
  const unread = thread.unread_count > 0;
  return (
    <Touchable
      accessibilityHint={unread ? 'Has unread messages' : undefined}
      style={styles.row}
      onPress={() => showThread(thread)}>
      {leading}
      <View style={styles.words}>
        <Inline spread wrap={large}>
          <Text strong numberOfLines={lines}>
            {title}
          </Text>
          <Text
            variant="detail"
            color={unread ? 'action' : 'muted'}
            style={styles.when}>
            {when}
          </Text>
        </Inline>
        {children}
        <Inline spread style={styles.latest}>
          <Text color={unread ? 'text' : 'muted'} numberOfLines={lines}>
            {thread.last_message && summaryOf(thread.last_message)}
          </Text>
          <CountBadge count={thread.unread_count} />
        </Inline>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
  },
  words: {flex: 1, gap: 1},
  when: {flexShrink: 0},
  latest: {minHeight: 23},
});
