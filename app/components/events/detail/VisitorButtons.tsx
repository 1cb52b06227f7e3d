import {StyleSheet} from 'react-native';
import type {LocalEvent} from '../../../../contract/events';
import {Button, Inline} from '../../../ui';
import {MessageButton} from '../../inbox/MessageButton';
import {useEventCalendar} from '../useEventCalendar';

export function VisitorButtons({event}: {event: LocalEvent}) {
  const {added, add} = useEventCalendar(event);
  return (
    <Inline wrap>
      <Button
        label={added ? 'Added' : 'Add to calendar'}
        icon={added ? 'checkmark-circle' : 'calendar'}
        kind={added ? 'tinted' : 'solid'}
        tone={added ? 'green' : 'action'}
        style={styles.calendar}
        onPress={add}
      />
      {event.allow_messages && !event.mine && (
        <MessageButton
          post={{type: 'event', id: event.id}}
          kind="outline"
          style={styles.message}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // As wide when it says "Added", so that Message stays put.
  calendar: {flexGrow: 1, minWidth: 190},
  message: {flexGrow: 1},
});
