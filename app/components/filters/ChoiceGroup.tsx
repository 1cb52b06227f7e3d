import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenPaywall} from '../../navigation/shortcuts';
import {Chip, Inline, Text} from '../../ui';

interface Props {
  title: string;
  /** Set where only one can be chosen. */
  single?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

export function ChoiceGroup({title, single, trailing, children}: Props) {
  return (
    <View style={styles.group}>
      <Inline spread wrap gap={2}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {trailing}
      </Inline>
      <View
        role={single ? 'radiogroup' : 'group'}
        aria-label={title}
        style={styles.choices}>
        {children}
      </View>
    </View>
  );
}

type ChoiceProps = ComponentProps<typeof Chip> & {locked?: boolean};

/** A locked choice stays in view, and opens the paywall. */
export function Choice({locked, snug = true, style, ...chip}: ChoiceProps) {
  const openPaywall = useOpenPaywall();
  const shown: ChoiceProps = locked
    ? {
        label: chip.label,
        'aria-label': `${chip.label}, needs Pro`,
        icon: 'lock-closed',
        kind: 'tinted',
        tone: 'neutral',
        onPress: openPaywall,
      }
    : chip;
  return <Chip {...shown} snug={snug} style={[styles.choice, style]} />;
}

const styles = StyleSheet.create({
  group: {gap: 4},
  choices: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  choice: {flexGrow: 1},
});
