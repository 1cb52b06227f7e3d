import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatHours} from '../../../contract/eventHours';
import type {LocalEvent} from '../../../contract/events';
import {distanceMetres, type Point} from '../../../contract/geo';
import {formatIn} from '../../../contract/zonedTime';
import {formatDistance} from '../../format/distance';
import {dotted} from '../../format/words';
import {useNow} from '../../services/useNow';
import {useServices} from '../../services/useServices';
import {SPACE, TARGET} from '../../styles';
import {Card, Icon, Inline, Text, Touchable, useLargeText} from '../../ui';
import {CalendarButton} from './CalendarButton';
import {DateTile} from './DateTile';
import {EventBadges} from './EventBadges';
import {isStillOn, zoneNote} from './eventTimes';

const TRAILING_SUBURB = /,[^,\d]*$/;

interface Props {
  event: LocalEvent;
  origin?: Point | null;
  /** Names the month, where no day heading does. */
  dated?: boolean;
  /** For a card over a map. */
  floating?: boolean;
  /** The host's buttons, in place of Add to calendar. */
  actions?: ReactNode;
}

export function EventCard({event, origin, dated, floating, actions}: Props) {
  const navigation = useNavigation();
  const large = useLargeText();
  const {clock} = useServices();
  const stillOn = isStillOn(event, useNow());
  const offersCalendar = stillOn && !actions;
  const when = dotted(
    dated && formatIn(event.time_zone, event.starts_at, 'd MMM'),
    formatHours(event),
    zoneNote(event, clock.timeZone()),
  );
  return (
    <Card floating={floating} style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('EventDetail', {id: event.id})}>
        <DateTile event={event} />
        <View style={styles.words}>
          <EventBadges event={event} saysUpcoming={Boolean(actions)} />
          <Text
            variant="heading"
            color={stillOn ? 'text' : 'muted'}
            numberOfLines={2}>
            {event.title}
          </Text>
          <View style={[styles.facts, offersCalendar && styles.besideButton]}>
            <Inline gap={5}>
              <Icon name="time-outline" size={14} color="muted" />
              <Text variant="detail" color="muted">
                {when}
              </Text>
            </Inline>
            <Inline gap={5} wrap={large}>
              <Icon name="location-outline" size={14} color="muted" />
              <Text
                variant="detail"
                color="muted"
                numberOfLines={large ? 2 : 1}
                style={styles.address}>
                {event.address.replace(TRAILING_SUBURB, '')}
              </Text>
              {origin && (
                <Text variant="detail" color="muted" style={styles.distance}>
                  {`· ${formatDistance(distanceMetres(origin, event))}`}
                </Text>
              )}
            </Inline>
          </View>
        </View>
      </Touchable>
      {offersCalendar && <CalendarButton key={event.id} event={event} />}
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  summary: {flexDirection: 'row', gap: SPACE.md, padding: SPACE.md},
  words: {flex: 1, gap: 5},
  facts: {gap: 3},
  besideButton: {paddingRight: TARGET + SPACE.xs},
  address: {maxWidth: '88%'},
  distance: {flexShrink: 0},
});
