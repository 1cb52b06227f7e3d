import {StackActions, useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {Item} from '../../../../contract/items';
import {useGoToMap} from '../../../navigation/shortcuts';
import {Button, Inline, OfflineNotice} from '../../../ui';
import {MessageButton} from '../../inbox/MessageButton';
import {useDirections} from '../../places/useDirections';
import {EndingNotice} from './EndingNotice';
import {OwnerActions} from './OwnerActions';

function FinderActions({item}: {item: Item}) {
  const showDirections = useDirections();
  return (
    <>
      <OfflineNotice consequence="This may have changed since you saw it." />
      <Inline wrap>
        {item.allow_messages && (
          <MessageButton
            post={{type: 'item', id: item.id}}
            style={styles.main}
          />
        )}
        <Button
          label="Directions"
          icon="navigate-outline"
          kind={item.allow_messages ? 'outline' : 'solid'}
          style={styles.second}
          onPress={() => showDirections(item)}
        />
      </Inline>
    </>
  );
}

function EndedActions({item, now}: {item: Item; now: Date}) {
  const navigation = useNavigation();
  const goToMap = useGoToMap();
  return (
    <>
      <EndingNotice item={item} now={now} />
      {item.mine ? (
        <Button
          label="Post again"
          icon="repeat"
          kind={item.status === 'taken' ? 'outline' : 'solid'}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('PostItem', {mode: 'again', id: item.id}),
            )
          }
        />
      ) : (
        <Button
          label="See what else is nearby"
          icon="map-outline"
          onPress={goToMap}
        />
      )}
    </>
  );
}

/** The foot of Item detail. */
export function ItemActions({item, now}: {item: Item; now: Date}) {
  if (item.status !== 'active') {
    return <EndedActions item={item} now={now} />;
  }
  return item.mine ? (
    <OwnerActions item={item} now={now} />
  ) : (
    <FinderActions item={item} />
  );
}

const styles = StyleSheet.create({
  main: {flexGrow: 3},
  second: {flexGrow: 1},
});
