import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE} from '../styles';
import {useLargeText} from './textSize';

/** Lays its children side by side, or one above another when text is large. */
export function Columns({style, ...props}: ViewProps) {
  const layout = useLargeText() ? styles.stacked : styles.abreast;
  return <View {...props} style={[layout, style]} />;
}

const styles = StyleSheet.create({
  abreast: {flexDirection: 'row', gap: SPACE.sm},
  stacked: {gap: SPACE.sm},
});
