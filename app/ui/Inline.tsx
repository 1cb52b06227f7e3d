import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE} from '../styles';

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Lays its children side by side, centred on one line. */
export function Inline({gap = SPACE.sm, wrap, spread, style, ...props}: Props) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        {gap},
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
