import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {Button, Screen, TabHeader, Text} from '../../ui';
import {AreaNotices} from '../feeds/AreaNotices';
import {useCircle} from '../feeds/useCircle';
import {useFilters} from '../filters/useFilters';
import {NoOrigin} from '../places/NoOrigin';
import {useOrigin} from '../places/useOrigin';
import {Board} from './Board';
import {useRematch} from './queries';

export function LookingForScreen() {
  const navigation = useNavigation();
  const circle = useCircle(useOrigin().point);
  const {radius_km} = useFilters();
  // The map's filters may have kept a matching item's frame from this phone.
  useFocusEffect(useRematch('matches'));

  const ask = (
    <Button
      label="Ask"
      icon="add"
      small
      onPress={() => navigation.navigate('PostRequest')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader title="Looking For" trailing={ask}>
          <Text color="muted">{`What neighbours within ${radius_km} km need`}</Text>
        </TabHeader>
      }>
      {circle ? (
        <>
          <AreaNotices offline="You can reply once you’re back." />
          <Board circle={circle} />
        </>
      ) : (
        <NoOrigin />
      )}
    </Screen>
  );
}
