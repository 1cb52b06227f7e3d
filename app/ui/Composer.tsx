import {textLength, type LengthLimit} from '../../contract/text';
import {makeStyles, SPACE, TARGET} from '../styles';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Input, type InputProps} from './Input';
import {LengthCounter} from './LengthCounter';

interface Props extends InputProps {
  limit: LengthLimit;
  /** Stops sending. Typing goes on, so that a draft can be written offline. */
  sendDisabled?: boolean;
  onSend(): void;
}

/** The box and Send button for a comment or a message. */
export function Composer({limit, sendDisabled, onSend, ...input}: Props) {
  const styles = useStyles();
  const length = textLength(input.value);
  return (
    <Inline style={styles.composer}>
      <Inline style={styles.box}>
        <Input multiline placeholder={input.label} {...input} />
        <LengthCounter
          value={input.value}
          max={limit.max}
          from={limit.max * 0.8}
        />
      </Inline>
      <IconButton
        icon="arrow-up"
        label="Send"
        kind="solid"
        disabled={sendDisabled || length < limit.min || length > limit.max}
        onPress={onSend}
      />
    </Inline>
  );
}

const useStyles = makeStyles(colors => ({
  composer: {alignItems: 'flex-end'},
  box: {
    flex: 1,
    paddingHorizontal: SPACE.lg,
    borderRadius: TARGET / 2,
    backgroundColor: colors.neutralTint,
  },
}));
