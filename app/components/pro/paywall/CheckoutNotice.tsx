import {useEffect, type ComponentProps} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Notice} from '../../../ui';
import type {Outcome} from './useCheckout';

type NoticeProps = ComponentProps<typeof Notice>;

const NOTICES: Record<Outcome, NoticeProps> = {
  active: {
    icon: 'checkmark-circle',
    tone: 'green',
    message: 'Your subscription is up to date.',
  },
  cancelled: {
    icon: 'information-circle-outline',
    tone: 'neutral',
    message: 'Purchase cancelled. You haven’t been charged.',
  },
  pending: {
    icon: 'hourglass-outline',
    message:
      'Your purchase is waiting for approval. Pro will switch on by itself once it’s approved.',
  },
  notCompleted: {
    icon: 'alert-circle-outline',
    message: 'Your subscription hasn’t started. Please tap Subscribe again.',
  },
  nothingToRestore: {
    icon: 'information-circle-outline',
    tone: 'neutral',
    message:
      'Nothing to restore: this Apple Account has no current Kerbfind Pro subscription.',
  },
  storeUnreachable: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    message: 'The App Store can’t be reached just now.',
  },
  unrecorded: {
    icon: 'shield-checkmark-outline',
    message:
      'Your purchase is safe. Pro will switch on as soon as Kerbfind can be reached.',
  },
  unverified: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    message:
      'We couldn’t verify this purchase with the App Store. Please use Contact us in Profile.',
  },
  inUse: {
    icon: 'person-circle-outline',
    message:
      'This subscription belongs to another Kerbfind account. Sign in to that one to use Pro.',
  },
};

interface Props extends Pick<NoticeProps, 'action'> {
  outcome?: Outcome;
}

export function CheckoutNotice({outcome, action}: Props) {
  const notice = outcome && NOTICES[outcome];
  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);
  return notice && <Notice {...notice} action={action} />;
}
