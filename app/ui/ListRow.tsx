import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../styles';
import {Icon, type IconName} from './Icon';
import {Inline} from './Inline';
import {Text} from './Text';
import {useLargeText} from './textSize';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A second line. */
  hint?: string;
  /** What ends the row. A string is shown as muted text. */
  trailing?: ReactNode;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  destructive?: boolean;
}

export function ListRow({
  label,
  icon,
  hint,
  trailing,
  chevron,
  destructive,
  style,
  ...props
}: ListRowProps) {
  const color = destructive ? 'danger' : 'text';
  const valueBeneath = useLargeText() && props.role !== 'switch';
  const value =
    typeof trailing === 'string' ? (
      <Text
        color="muted"
        numberOfLines={1}
        style={!valueBeneath && styles.value}>
        {trailing}
      </Text>
    ) : (
      trailing
    );
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.words}>
        <Text variant="row" color={color}>
          {label}
        </Text>
        {hint ? (
          <Text variant="detail" color="muted">
            {hint}
          </Text>
        ) : null}
        {valueBeneath && <Inline>{value}</Inline>}
      </View>
      {!valueBeneath && value}
      {chevron && <Icon name="chevron-forward" size={17} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingVertical: SPACE.sm,
  },
  words: {flex: 1},
  value: {maxWidth: '40%'},
});
