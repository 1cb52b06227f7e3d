import {StyleSheet} from 'react-native';
import type {LocalEvent} from '../../../contract/events';
import {useOnline} from '../../services/useOnline';
import {Button, Inline} from '../../ui';
import {useOpenThread} from '../inbox/useOpenThread';
import {useEventCalendar} from './useEventCalendar';

export function VisitorButtons({event}: {event: LocalEvent}) {
  const {added, add} = useEventCalendar(event);
  const {openThread, isOpening} = useOpenThread();
  const online = useOnline();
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
        <Button
          label="Message"
          icon="chatbubble-outline"
          kind="outline"
          busy={isOpening}
          disabled={!online}
          style={styles.message}
          onPress={() => openThread({type: 'event', id: event.id})}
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
