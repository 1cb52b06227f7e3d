import {useState} from 'react';
import {View} from 'react-native';
import type {Point} from '../../../contract/geo';
import {useLiveFrame} from '../../services/live/hooks';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../../styles';
import {Inline, Text, Touchable} from '../../ui';

const MOST_COUNTED = 99;

/** Counts what neighbours have posted while the map was open. Each tap goes to the latest. */
export function NewNearbyPill({onShow}: {onShow(point: Point): void}) {
  const styles = useStyles();
  const [unseen, setUnseen] = useState<(Point & {id: string})[]>([]);

  useLiveFrame('item.created', ({item: {id, mine}, to}) => {
    if (to && !mine) {
      setUnseen(others => [{id, ...to}, ...others].slice(0, MOST_COUNTED));
    }
  });
  useLiveFrame('item.updated', ({item: {id}, to}) =>
    setUnseen(all =>
      all.some(each => each.id === id)
        ? all.flatMap(each => (each.id === id ? (to ? {id, ...to} : []) : each))
        : all,
    ),
  );

  const [latest, ...earlier] = unseen;
  return latest ? (
    <Touchable
      style={styles.target}
      onPress={() => {
        setUnseen(earlier);
        onShow(latest);
      }}>
      <Inline style={styles.pill}>
        <View style={styles.dot} />
        <Text aria-live="polite" variant="label" color="surface">
          {unseen.length} new nearby
        </Text>
      </Inline>
    </Touchable>
  ) : null;
}

const useStyles = makeStyles(colors => ({
  target: {alignSelf: 'center', justifyContent: 'center'},
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
    boxShadow: SHADOW.floating,
  },
  dot: {
    width: 9,
    height: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.coral,
  },
}));
