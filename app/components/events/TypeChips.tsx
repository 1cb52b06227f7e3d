import {ScrollView, StyleSheet} from 'react-native';
import {eventTypeSchema, type EventType} from '../../../contract/events';
import {SPACE} from '../../styles';
import {Chip} from '../../ui';
import {EVENT_LOOKS} from './labels';

interface Props {
  value: EventType | null;
  onChange(type: EventType | null): void;
}

export function TypeChips({value, onChange}: Props) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Type of event"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.chips}>
      {[null, ...eventTypeSchema.options].map(type => (
        <Chip
          key={type ?? 'all'}
          label={type ? EVENT_LOOKS[type].shortLabel : 'All'}
          selected={type === value}
          snug
          style={styles.chip}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: {marginHorizontal: -SPACE.lg},
  chips: {flexGrow: 1, gap: 5, paddingHorizontal: SPACE.lg},
  chip: {flexGrow: 1},
});
