import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {EventType} from '../../../contract/events';
import {
  IconButton,
  MapListSwitch,
  Screen,
  TabHeader,
  type MapOrList,
} from '../../ui';
import {AreaNotices} from '../feeds/AreaNotices';
import {useCircle, useFeed} from '../feeds/useCircle';
import {useSearchArea} from '../map/useSearchArea';
import {NoOrigin} from '../places/NoOrigin';
import {EventAgenda} from './EventAgenda';
import {EventMap} from './EventMap';
import {TypeChips} from './TypeChips';

export function EventsScreen() {
  const navigation = useNavigation();
  const area = useSearchArea();
  const circle = useCircle(area.centre);
  const [view, setView] = useState<MapOrList>('list');
  const [type, setType] = useState<EventType | null>(null);
  useFeed('events', circle);

  const controls = (
    <>
      <MapListSwitch value={view} onChange={setView} />
      <IconButton
        icon="add"
        label="Create event"
        kind="solid"
        onPress={() => navigation.navigate('PostEvent')}
      />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader title="Events" trailing={controls}>
          <TypeChips value={type} onChange={setType} />
        </TabHeader>
      }>
      {!circle && <NoOrigin />}
      {circle && view === 'map' && (
        <EventMap area={area} circle={circle} type={type} />
      )}
      {circle && view === 'list' && (
        <>
          <AreaNotices offline="These events may have changed." />
          <EventAgenda area={area} circle={circle} type={type} />
        </>
      )}
    </Screen>
  );
}
