import {StyleSheet, View} from 'react-native';
import {formatHours} from '../../../../contract/eventHours';
import type {LocalEvent} from '../../../../contract/events';
import {formatIn} from '../../../../contract/zonedTime';
import {formatTimeLeft, nearDayName} from '../../../format/time';
import {dotted} from '../../../format/words';
import {useNow} from '../../../services/useNow';
import {useServices} from '../../../services/useServices';
import {SPACE} from '../../../styles';
import {Card, Inline, Text} from '../../../ui';
import {PostedBy} from '../../posts/detail/PostedBy';
import {DateTile} from '../DateTile';
import {EventBadges} from '../EventBadges';
import {statusAt, zoneNote} from '../eventTimes';

function countdown(event: LocalEvent, now: Date) {
  switch (statusAt(event, now)) {
    case 'upcoming':
      return `Starts in ${formatTimeLeft(event.starts_at, now)}`;
    case 'live':
      return `Ends in ${formatTimeLeft(event.ends_at, now)}`;
  }
}

/** Event detail's first card: what, when and who. */
export function EventFacts({event}: {event: LocalEvent}) {
  const {clock} = useServices();
  const now = useNow();
  const {time_zone: zone, starts_at} = event;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title">
        {event.title}
      </Text>
      <EventBadges event={event} />
      <Inline gap={SPACE.md} style={styles.when}>
        <DateTile event={event} />
        <View style={styles.words}>
          <Text variant="heading">
            {dotted(
              nearDayName(zone, starts_at, now),
              formatIn(zone, starts_at, 'EEEE d MMMM'),
            )}
          </Text>
          <Text color="muted">
            {dotted(formatHours(event), zoneNote(event, clock.timeZone()))}
          </Text>
        </View>
      </Inline>
      {event.description ? <Text selectable>{event.description}</Text> : null}
      <PostedBy
        verb="Hosted"
        poster={event.poster}
        mine={event.mine}
        trailing={countdown(event, now)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACE.sm},
  when: {marginVertical: SPACE.xs},
  words: {flex: 1, gap: 2},
});
