import {StyleSheet, View} from 'react-native';
import {distanceMetres, type Point} from '../../../contract/geo';
import {nameOf} from '../../../contract/posts';
import type {WantedRequest} from '../../../contract/requests';
import {formatDistance} from '../../format/distance';
import {formatAgo} from '../../format/time';
import {dotted} from '../../format/words';
import {useNow} from '../../services/useNow';
import {SPACE} from '../../styles';
import {
  Card,
  CATEGORIES,
  Icon,
  Inline,
  showMenu,
  Text,
  Touchable,
} from '../../ui';
import {useSafetyActions} from '../reports/useSafetyActions';
import {OfferButton} from './OfferButton';
import {RequestSummary, WORDS_INDENT} from './RequestSummary';

interface Props {
  request: WantedRequest;
  origin: Point;
}

/** A neighbour's request. A tap shows its whole note, with Report and Block. */
export function RequestCard({request, origin}: Props) {
  const now = useNow();
  const actions = useSafetyActions({
    target_type: 'request',
    target_id: request.id,
    author: request.poster,
  });
  const {title, note: message} = request;
  const distance = formatDistance(distanceMetres(origin, request), true);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => showMenu({title, message, actions})}>
        <RequestSummary
          request={request}
          corner={<Icon name="ellipsis-horizontal" size={18} color="muted" />}
        />
      </Touchable>
      <Inline wrap gap={SPACE.xs} style={styles.foot}>
        <View style={styles.facts}>
          <Text
            variant="detail"
            color="muted"
            numberOfLines={1}
            style={styles.seeker}>
            <Text variant="detail" strong>
              {nameOf(request.poster)}
            </Text>
            {` · ${CATEGORIES[request.category].label}`}
          </Text>
          <Text variant="detail" color="muted">
            {dotted(
              distance.replace('About ', '~'),
              formatAgo(request.created_at, now),
            )}
          </Text>
        </View>
        <OfferButton request={request} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACE.md, paddingBottom: SPACE.sm, gap: 2},
  foot: {marginLeft: WORDS_INDENT},
  facts: {flex: 1, minWidth: 120},
  // A right-to-left name would otherwise turn the whole line round.
  seeker: {writingDirection: 'ltr'},
});
