import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {WantedRequest} from '../../../contract/requests';
import {SPACE} from '../../styles';
import {Card, Touchable, type BadgeProps} from '../../ui';
import {MatchesStrip} from './MatchesStrip';
import {OwnRequestSummary} from './OwnRequestSummary';

interface Props {
  request: WantedRequest;
  badge?: BadgeProps;
  actions?: ReactNode;
}

export function OwnRequestCard({request, badge, actions}: Props) {
  const navigation = useNavigation();
  return (
    <Card style={[styles.card, styles.stack]}>
      <Touchable
        style={styles.stack}
        onPress={() => navigation.navigate('RequestMatches', {id: request.id})}>
        <OwnRequestSummary request={request} badge={badge} />
        {request.status === 'open' && <MatchesStrip request={request} />}
      </Touchable>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACE.md},
  stack: {gap: 10},
});
