import {ScrollView, StyleSheet} from 'react-native';
import {z} from 'zod';
import {TEXT_LIMITS} from '../../../../contract/limits';
import type {Message} from '../../../../contract/messages';
import {nameOf} from '../../../../contract/posts';
import {
  isGiverIn,
  READ_ONLY_REASONS,
  type Thread,
} from '../../../../contract/threads';
import {useStored} from '../../../services/storage/hooks';
import {useOnline} from '../../../services/useOnline';
import {SPACE} from '../../../styles';
import {Chip, Composer, Notice, OfflineNotice} from '../../../ui';
import {ShareAddress} from '../handover/ShareAddress';
import {quickReplies} from './quickReplies';
import type {Outbox} from './useOutbox';

const draftSchema = z.string();

/** A longer name would wrap in the empty box. */
const SHORT_NAME = 16;

interface Props {
  thread: Thread;
  messages: Message[];
  outbox: Outbox;
}

export function ThreadFooter({thread, messages, outbox}: Props) {
  const online = useOnline();
  const [draft = '', setDraft] = useStored(
    `draft/message/${thread.id}`,
    draftSchema,
  );

  if (thread.read_only) {
    return (
      <Notice
        icon="lock-closed-outline"
        tone="neutral"
        message={READ_ONLY_REASONS[thread.read_only]}
      />
    );
  }
  const replies = quickReplies(thread, [
    ...messages.filter(({mine}) => mine),
    ...outbox.unsent,
  ]);
  const name = nameOf(thread.person);
  const hasHome = isGiverIn(thread) && thread.post?.location_type !== 'kerb';
  return (
    <>
      <OfflineNotice consequence="Your message is kept until you can send it." />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.shortcuts}
        contentContainerStyle={styles.chips}>
        {hasHome && (
          <ShareAddress
            thread={thread}
            offered={online && !thread.shared_place}
          />
        )}
        {online &&
          replies.map(reply => (
            <Chip
              key={reply}
              label={reply}
              accessibilityHint="Sends this message"
              onPress={() => outbox.send(reply)}
            />
          ))}
      </ScrollView>
      <Composer
        label={`Message ${name}`}
        placeholder={
          thread.person && name.length <= SHORT_NAME
            ? `Message ${name}`
            : 'Write a message'
        }
        limit={TEXT_LIMITS.message}
        value={draft}
        sendDisabled={!online}
        onChangeText={text => setDraft(text || undefined)}
        onSend={() => {
          outbox.send(draft);
          setDraft(undefined);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexGrow: 0,
    marginHorizontal: -SPACE.lg,
    marginVertical: -SPACE.xs,
  },
  chips: {gap: SPACE.sm, paddingHorizontal: SPACE.lg},
});
