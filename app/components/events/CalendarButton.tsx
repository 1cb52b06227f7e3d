import {StyleSheet, View} from 'react-native';
import type {LocalEvent} from '../../../contract/events';
import {RADIUS, SPACE, useColors} from '../../styles';
import {Icon, Touchable} from '../../ui';
import {useEventCalendar} from './useEventCalendar';

/** Sits in a card's corner: a calendar with a plus on its page, and then a tick. */
export function CalendarButton({event}: {event: LocalEvent}) {
  const {added, add} = useEventCalendar(event);
  const tone = added ? 'green' : 'action';
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Touchable
      aria-label={`${added ? 'Added' : 'Add'} to calendar: ${event.title}`}
      style={[styles.button, {backgroundColor}]}
      onPress={add}>
      <Icon name="calendar-clear-outline" size={23} color={tone} />
      <View style={styles.mark}>
        <Icon name={added ? 'checkmark' : 'add'} size={14} color={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  mark: {position: 'absolute', paddingTop: 5},
});
