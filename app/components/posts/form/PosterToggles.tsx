import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../styles';
import {confirm, Notice, RowRule, ToggleRow} from '../../../ui';

type Values = Record<'anonymous' | 'allow_messages', boolean>;

interface Props {
  /** The post being edited is anonymous now. */
  wasAnonymous?: boolean;
  /** Shows while messages are off. */
  messagesOffWarning?: string;
}

const askToShowName = (onConfirm: () => void) =>
  confirm({
    title: 'Show your name?',
    message:
      'Your name and photo will show on this post, and on the comments and messages that you’ve already written about it.',
    confirmLabel: 'Show my name',
    cancelLabel: 'Stay anonymous',
    onConfirm,
  });

export function PosterToggles({wasAnonymous, messagesOffWarning}: Props) {
  const anonymous = useController<Values>({name: 'anonymous'}).field;
  const messages = useController<Values>({name: 'allow_messages'}).field;

  function setAnonymous(value: boolean) {
    if (wasAnonymous && !value) {
      askToShowName(() => anonymous.onChange(value));
    } else {
      anonymous.onChange(value);
    }
  }

  return (
    <View style={styles.rows}>
      <RowRule />
      <ToggleRow
        label="Post anonymously"
        icon="eye-off-outline"
        hint={
          anonymous.value ? 'No name or photo, even in messages' : undefined
        }
        value={anonymous.value}
        onChange={setAnonymous}
      />
      <RowRule />
      <ToggleRow
        label="Allow messages"
        icon="chatbubble-outline"
        hint={messages.value ? undefined : 'Neighbours can still comment'}
        value={messages.value}
        onChange={messages.onChange}
      />
      {!messages.value && messagesOffWarning ? (
        <Notice icon="warning-outline" message={messagesOffWarning} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // They continue the list that the place's row begins.
  rows: {marginTop: -SPACE.sm},
});
