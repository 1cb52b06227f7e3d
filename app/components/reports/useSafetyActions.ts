import {useMutation, useQueryClient} from '@tanstack/react-query';
import {hasLeft, nameOf, type Person} from '../../../contract/posts';
import type {ReportReason, SafetyTarget} from '../../../contract/safety';
import {api} from '../../services/api/client';
import {confirm, showMenu, showToast, type MenuAction} from '../../ui';

const REASONS: (Omit<MenuAction, 'onPress'> & {reason: ReportReason})[] = [
  {
    reason: 'spam',
    label: 'Spam',
    hint: 'Advertising, selling or a scam',
    icon: 'megaphone-outline',
  },
  {
    reason: 'unsafe',
    label: 'Unsafe',
    hint: 'Someone could get hurt',
    icon: 'warning-outline',
  },
  {
    reason: 'inappropriate',
    label: 'Inappropriate',
    hint: 'Offensive, abusive or not allowed',
    icon: 'hand-left-outline',
  },
  {
    reason: 'already_gone',
    label: 'Already gone',
    hint: 'It isn’t there any more',
    icon: 'close-circle-outline',
  },
];

interface Subject extends SafetyTarget {
  /** Whoever wrote it, or null if they are anonymous. */
  author: Person | null;
  /** A pickup is arranged, which a block would end. */
  endsHandover?: boolean;
  /** The place to leave a screen that the block has just hidden. */
  onBlocked?(): void;
}

/** Report and Block, for the menu of someone else's post, comment or thread. */
export function useSafetyActions({
  author,
  endsHandover,
  onBlocked,
  ...target
}: Subject): MenuAction[] {
  const queryClient = useQueryClient();
  const name = nameOf(author);
  const noun =
    target.target_type === 'thread' ? 'conversation' : target.target_type;

  const report = useMutation({
    mutationFn: (reason: ReportReason) =>
      api.post('/reports', {...target, reason}),
    onSuccess: (_answer, reason) =>
      showToast(
        reason === 'already_gone'
          ? 'Thanks for saving someone a trip'
          : 'Thanks. A moderator will take a look.',
      ),
  });
  const block = useMutation({
    mutationFn: () => api.post('/blocks', target),
    onSuccess() {
      onBlocked?.();
      showToast(`${name} is blocked`);
      void queryClient.invalidateQueries();
    },
  });

  function askWhy() {
    showMenu({
      title: `Report this ${noun}`,
      message: 'They won’t know who reported it.',
      actions: REASONS.filter(
        ({reason}) => reason !== 'already_gone' || noun === 'item',
      ).map(({reason, ...row}) => ({
        ...row,
        onPress: () => report.mutate(reason),
      })),
    });
  }

  function askToBlock() {
    const effect = author
      ? 'You won’t see their posts, comments or messages.'
      : 'You won’t see this post, or messages about it.';
    const pickup = endsHandover ? ' This also calls off the pickup.' : '';
    confirm({
      title: `Block ${name}?`,
      message: `${effect} They won’t know they’re blocked, and you can undo it in Profile.${pickup}`,
      confirmLabel: 'Block',
      destructive: true,
      onConfirm: () => block.mutate(),
    });
  }

  const reporting: MenuAction = {
    label: `Report ${noun}`,
    icon: 'flag-outline',
    onPress: askWhy,
  };
  const blocking: MenuAction = {
    label: `Block ${name}`,
    icon: 'ban-outline',
    destructive: true,
    onPress: askToBlock,
  };
  return hasLeft(author) ? [reporting] : [reporting, blocking];
}
