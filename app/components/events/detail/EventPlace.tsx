import {StyleSheet} from 'react-native';
import type {LocalEvent} from '../../../../contract/events';
import {distanceMetres} from '../../../../contract/geo';
import {formatDistance} from '../../../format/distance';
import {Chip, Text} from '../../../ui';
import {useDirections} from '../../places/useDirections';
import {useOrigin} from '../../places/useOrigin';
import {MapCard} from '../../posts/detail/MapCard';

export function EventPlace({event}: {event: LocalEvent}) {
  const origin = useOrigin().point;
  const openDirections = useDirections();
  return (
    <MapCard point={event}>
      <Text strong selectable>
        {event.address}
      </Text>
      {origin && (
        <Text variant="detail" color="muted">
          {`${formatDistance(distanceMetres(origin, event))} away`}
        </Text>
      )}
      <Chip
        label="Directions"
        icon="navigate-outline"
        style={styles.directions}
        onPress={() => openDirections(event)}
      />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  directions: {alignSelf: 'flex-start'},
});
