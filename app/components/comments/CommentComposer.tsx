import type {CommentParent} from '../../../contract/comments';
import {TEXT_LIMITS} from '../../../contract/limits';
import {newIdempotencyKey} from '../../services/api/client';
import {useStored, useUserStore} from '../../services/storage/hooks';
import {useOnline} from '../../services/useOnline';
import {Composer, OfflineNotice, Text} from '../../ui';
import {commentDraftSchema, useAddComment} from './useAddComment';

interface Props {
  post: CommentParent;
  asAnonymous: boolean;
  autoFocus?: boolean;
}

export function CommentComposer({post, asAnonymous, autoFocus}: Props) {
  const online = useOnline();
  const store = useUserStore();
  const draftName = `draft/comment/${post.id}`;
  const [draft, setDraft] = useStored(draftName, commentDraftSchema);
  const {mutate, isPending} = useAddComment(post, sent => {
    if (store.read(draftName, commentDraftSchema)?.key === sent.key) {
      setDraft(undefined);
    }
  });
  const audience = asAnonymous
    ? 'Comments are public. You appear as Anonymous.'
    : 'Comments are public, so leave out your address.';

  return (
    <>
      <OfflineNotice consequence="Your comment is kept until you can send it." />
      {online && (
        <Text variant="detail" color="muted" centred>
          {isPending ? 'Sending…' : audience}
        </Text>
      )}
      <Composer
        label="Add a comment"
        autoFocus={autoFocus}
        limit={TEXT_LIMITS.comment}
        value={draft?.body ?? ''}
        sendDisabled={!online || isPending}
        // Other words are another comment, so they take another key.
        onChangeText={body =>
          setDraft(body ? {body, key: newIdempotencyKey()} : undefined)
        }
        onSend={() => draft && mutate(draft)}
      />
    </>
  );
}
