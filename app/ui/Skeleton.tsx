import {range} from 'es-toolkit';
import {View} from 'react-native';
import {makeStyles, RADIUS, SPACE} from '../styles';
import {Card} from './Card';

const LINE_WIDTHS = ['75%', '45%', '60%'] as const;

interface Props {
  cards?: number;
  /** Leads with a wide photo, as a detail screen does. */
  hero?: boolean;
}

/** The grey shape of cards that are on their way. */
export function Skeleton({cards = 4, hero}: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.frame}>
      {hero && <View style={styles.hero} />}
      {range(cards).map(index => (
        <Card key={index} style={styles.card}>
          <View style={styles.photo} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.line, {width}]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({divider: backgroundColor}) => ({
  frame: {flexShrink: 1, overflow: 'hidden'},
  hero: {height: 300, backgroundColor},
  card: {
    flexDirection: 'row',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.md,
  },
  photo: {width: 76, height: 76, borderRadius: RADIUS.field, backgroundColor},
  lines: {flex: 1, justifyContent: 'space-evenly'},
  line: {height: 12, borderRadius: RADIUS.pill, backgroundColor},
}));
