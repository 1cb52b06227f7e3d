import {useImperativeHandle, useState, type Ref} from 'react';
import {View} from 'react-native';
import {contains, type Bounds} from '../../../contract/bounds';
import type {Point} from '../../../contract/geo';
import {useLiveFrame} from '../../services/live/hooks';
import {useNow} from '../../services/useNow';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../../styles';
import {Inline, Text, Touchable} from '../../ui';

const MOST_COUNTED = 99;
const NEW_FOR_MS = 5 * 60_000;

type Arrival = Point & {id: string; postedAt: number};

export interface NewNearbyHandle {
  markSeen(bounds: Bounds): void;
}

interface Props {
  ref: Ref<NewNearbyHandle>;
  onShow(point: Point): void;
}

/** Counts what neighbours have just posted and the user hasn't looked at. Each tap goes to the latest. */
export function NewNearbyPill({ref, onShow}: Props) {
  const styles = useStyles();
  const now = useNow().getTime();
  const [unseen, setUnseen] = useState<Arrival[]>([]);

  useImperativeHandle(ref, () => ({
    markSeen: bounds =>
      setUnseen(all => all.filter(each => !contains(bounds, each))),
  }));

  useLiveFrame('item.created', ({item: {id, mine, created_at}, to}) => {
    if (to && !mine) {
      const arrival = {...to, id, postedAt: Date.parse(created_at)};
      setUnseen(others => [arrival, ...others].slice(0, MOST_COUNTED));
    }
  });
  useLiveFrame('item.updated', ({item: {id}, to}) =>
    setUnseen(all =>
      all.some(each => each.id === id)
        ? all.flatMap(each =>
            each.id === id ? (to ? {...each, ...to} : []) : each,
          )
        : all,
    ),
  );

  const news = unseen.filter(({postedAt}) => now - postedAt < NEW_FOR_MS);
  const [latest, ...earlier] = news;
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
          {news.length} new nearby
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
