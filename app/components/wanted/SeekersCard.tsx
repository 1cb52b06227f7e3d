import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {distanceMetres} from '../../../contract/geo';
import type {Item} from '../../../contract/items';
import {nameOf} from '../../../contract/posts';
import {formatDistance} from '../../format/distance';
import {countLoaded, dotted} from '../../format/words';
import {SPACE} from '../../styles';
import {Avatar, Button, Card, Icon, Inline, Notice, Text} from '../../ui';
import {OfferButton} from './OfferButton';
import {useSeekers} from './queries';

const SHOWN_AT_FIRST = 3;

/** Shows a giver who nearby is looking for their item. Anyone else sees nothing. */
export function SeekersCard({item}: {item: Item}) {
  const {query, requests} = useSeekers(item);
  const [expanded, setExpanded] = useState(false);
  if (requests.length === 0) {
    return null;
  }
  const shown = expanded ? requests : requests.slice(0, SHOWN_AT_FIRST);
  const neighbours = countLoaded(requests, 'neighbour', query);
  return (
    <Card style={styles.card}>
      <Inline>
        <Icon name="telescope" size={18} color="green" />
        <Text role="heading" variant="heading" color="green">
          {`${neighbours} ${requests.length > 1 ? 'are' : 'is'} looking for this`}
        </Text>
      </Inline>
      {shown.map(request => (
        <Inline key={request.id} wrap>
          <Avatar person={request.poster} />
          <View style={styles.words}>
            <Text strong numberOfLines={2}>
              {request.title}
            </Text>
            <Text variant="detail" color="muted" style={styles.seeker}>
              {dotted(
                nameOf(request.poster),
                formatDistance(distanceMetres(item, request), true),
              )}
            </Text>
          </View>
          <OfferButton request={request} />
        </Inline>
      ))}
      {shown.length < requests.length && (
        <Button
          label="Show more"
          kind="plain"
          small
          onPress={() => setExpanded(true)}
        />
      )}
      {item.anonymous && (
        <Notice
          icon="eye-outline"
          message="This post is anonymous, but answering a request shows your name."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACE.sm},
  words: {flex: 1, minWidth: '42%'},
  // A right-to-left name would otherwise turn the whole line round.
  seeker: {writingDirection: 'ltr'},
});
