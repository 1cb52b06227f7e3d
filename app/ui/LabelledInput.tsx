import {StyleSheet} from 'react-native';
import type {LengthLimit} from '../../contract/text';
import {SPACE} from '../styles';
import {Inline} from './Inline';
import {Input, type InputProps} from './Input';
import {LengthCounter} from './LengthCounter';
import {Text} from './Text';
import {useLargeText} from './textSize';

export interface LabelledInputProps extends InputProps {
  /** Shows a counter. */
  limit?: LengthLimit;
}

/** The label sits before one line of text, and above several lines or large text. */
export function LabelledInput({limit, ...input}: LabelledInputProps) {
  const above = useLargeText() || input.multiline;
  const label = (
    <Text
      aria-hidden
      variant={above ? 'detail' : 'body'}
      color="muted"
      style={above && styles.above}>
      {input.label}
    </Text>
  );
  return (
    <>
      {above && label}
      <Inline>
        {!above && label}
        <Input {...input} />
        {limit && <LengthCounter value={input.value} max={limit.max} />}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  above: {marginTop: SPACE.sm, marginBottom: -SPACE.sm},
});
