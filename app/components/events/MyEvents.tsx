import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useNow} from '../../services/useNow';
import {SPACE} from '../../styles';
import {EmptyState, PagedList} from '../../ui';
import {EventCard} from './EventCard';
import {isStillOn} from './eventTimes';
import {HostButtons} from './HostButtons';
import {useOwnEvents} from './queries';

export function MyEvents() {
  const navigation = useNavigation();
  const now = useNow();
  const {query, events} = useOwnEvents();
  return (
    <PagedList
      query={query}
      rows={events}
      keyExtractor={event => event.id}
      renderItem={({item: event}) => (
        <EventCard
          event={event}
          dated
          actions={
            isStillOn(event, now) && (
              <HostButtons
                key={event.id}
                event={event}
                style={styles.actions}
              />
            )
          }
        />
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title="No events yet"
          message="Hold a sale, clear out the street or share your spare lemons. It’s free."
          action={{
            label: 'Host an event',
            onPress: () => navigation.navigate('PostEvent'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({actions: {padding: SPACE.md, paddingTop: 0}});
