import {confirm, Notice} from '../../../ui';
import type {Restored} from './useDraftedForm';

const MESSAGES = {
  unsent: 'Here’s your draft, as you left it.',
  tried: 'Here’s your draft. If it got through before, this updates that post.',
};

interface Props {
  restored: Restored;
  sending: boolean;
  onStartOver(): void;
}

/** Heads a form that opened with a draft in it. */
export function DraftNotice({restored, sending, onStartOver}: Props) {
  function askToStartOver() {
    confirm({
      title: 'Discard this draft?',
      message: 'What you added here will be lost.',
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep it',
      destructive: true,
      onConfirm: () => onStartOver(),
    });
  }

  return sending ? (
    <Notice
      icon="cloud-upload-outline"
      tone="blue"
      message="It’s on its way, even if you leave this screen."
    />
  ) : (
    <Notice
      icon="document-text-outline"
      tone="blue"
      message={MESSAGES[restored]}
      action={{label: 'Start over', onPress: askToStartOver}}
    />
  );
}
