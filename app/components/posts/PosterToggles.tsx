import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {makeStyles, SPACE} from '../../styles';
import {confirm, Notice, ToggleRow} from '../../ui';

type Values = Record<'anonymous' | 'allow_messages', boolean>;

interface Props {
  /** The post being edited is anonymous now. */
  wasAnonymous?: boolean;
  /** Shows while messages are off. */
  messagesOffWarning?: string;
}

const askToShowName = () =>
  confirm({
    title: 'Show your name?',
    message:
      'Your name and photo will show on this post, and on the comments and messages that you’ve already written about it.',
    confirmLabel: 'Show my name',
    cancelLabel: 'Stay anonymous',
  });

export function PosterToggles({wasAnonymous, messagesOffWarning}: Props) {
  const styles = useStyles();
  const anonymous = useController<Values>({name: 'anonymous'}).field;
  const messages = useController<Values>({name: 'allow_messages'}).field;

  async function setAnonymous(value: boolean) {
    if (value || !wasAnonymous || (await askToShowName())) {
      anonymous.onChange(value);
    }
  }

  return (
    <View style={styles.rows}>
      <View style={styles.rule} />
      <ToggleRow
        label="Post anonymously"
        icon="eye-off-outline"
        hint={
          anonymous.value ? 'No name or photo, even in messages' : undefined
        }
        value={anonymous.value}
        onChange={setAnonymous}
      />
      <View style={styles.rule} />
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

const useStyles = makeStyles(colors => ({
  // They continue the list that the place's row begins.
  rows: {marginTop: -SPACE.sm},
  rule: {height: 1, marginLeft: 34, backgroundColor: colors.divider},
}));
