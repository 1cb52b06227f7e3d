import {View} from 'react-native';
import type {LocalEvent} from '../../../contract/events';
import {formatIn} from '../../../contract/zonedTime';
import {useNow} from '../../services/useNow';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {PINNED_GROWTH, Text} from '../../ui';
import {statusAt} from './eventTimes';

const INKS = {
  upcoming: {weekday: 'action', day: 'text'},
  live: {weekday: 'onSolid', day: 'onSolid'},
  ended: {weekday: 'muted', day: 'muted'},
  cancelled: {weekday: 'muted', day: 'muted'},
} as const;

/** A leaf from a desk calendar. It is filled while the event is on. */
export function DateTile({event}: {event: LocalEvent}) {
  const styles = useStyles();
  const status = statusAt(event, useNow());
  const ink = INKS[status];
  const start = (pattern: string) =>
    formatIn(event.time_zone, event.starts_at, pattern);
  return (
    <View style={[styles.tile, status === 'live' && styles.live]}>
      <Text
        variant="tag"
        color={ink.weekday}
        maxFontSizeMultiplier={PINNED_GROWTH}
        style={styles.weekday}>
        {start('EEE')}
      </Text>
      <Text
        variant="title"
        color={ink.day}
        maxFontSizeMultiplier={PINNED_GROWTH}>
        {start('d')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  tile: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    minWidth: 52,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.ground,
  },
  live: {backgroundColor: colors.action},
  weekday: {letterSpacing: 0.6, textTransform: 'uppercase'},
}));
