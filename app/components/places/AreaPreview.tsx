import {View} from 'react-native';
import type {Point} from '../../../contract/geo';
import {snapToGrid} from '../../../contract/privacyGrid';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {Inline, Text} from '../../ui';
import {MiniMap} from './MiniMap';

/** All that neighbours will see of a private place. */
export function AreaPreview({point, suburb}: {point: Point; suburb?: string}) {
  const styles = useStyles();
  return (
    <Inline gap={SPACE.md} style={styles.card}>
      <MiniMap approximate point={snapToGrid(point)} style={styles.map} />
      <View style={styles.words}>
        <Text variant="label" color="blue">
          What neighbours see
        </Text>
        <Text variant="detail" color="neutral">
          {`Only this area${suburb ? ` of ${suburb}` : ''}, never your street or number.`}
        </Text>
      </View>
    </Inline>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    marginBottom: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.blueTint,
  },
  map: {width: 104, height: 76, borderRadius: RADIUS.tag},
  words: {flex: 1, gap: 2},
}));
