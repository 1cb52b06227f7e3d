import {StyleSheet} from 'react-native';
import {textLength} from '../../contract/text';
import {Text} from './Text';
import {PINNED_GROWTH} from './textSize';

interface Props {
  value: string;
  max: number;
  /** The length from which it shows. */
  from?: number;
}

/** Counts as the server does. Typing past the limit is allowed, so a paste loses nothing. */
export function LengthCounter({value, max, from = 1}: Props) {
  const length = textLength(value);
  return length >= from ? (
    <Text
      variant="detail"
      color={length > max ? 'danger' : 'muted'}
      maxFontSizeMultiplier={PINNED_GROWTH}
      style={styles.counter}>
      {`${length}/${max}`}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  counter: {flexShrink: 0, alignSelf: 'flex-end', paddingBottom: 13},
});
