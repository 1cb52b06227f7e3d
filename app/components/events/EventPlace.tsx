import {StyleSheet, View} from 'react-native';
import type {LocalEvent} from '../../../contract/events';
import {distanceMetres} from '../../../contract/geo';
import {formatDistance} from '../../format/distance';
import {RADIUS, SPACE} from '../../styles';
import {Card, Chip, Text} from '../../ui';
import {MiniMap} from '../places/MiniMap';
import {useDirections} from '../places/useDirections';
import {useOrigin} from '../places/useOrigin';

export function EventPlace({event}: {event: LocalEvent}) {
  const origin = useOrigin().point;
  const openDirections = useDirections();
  return (
    <Card style={styles.card}>
      <MiniMap point={event} style={styles.map} />
      <View style={styles.words}>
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
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACE.md, padding: SPACE.sm},
  map: {width: 124, minHeight: 96, borderRadius: RADIUS.field},
  words: {flex: 1, justifyContent: 'center', paddingTop: SPACE.xs},
  directions: {alignSelf: 'flex-start', marginTop: 2},
});
