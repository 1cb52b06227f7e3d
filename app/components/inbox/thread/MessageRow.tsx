import {StyleSheet, View} from 'react-native';
import type {Thread} from '../../../../contract/threads';
import {SPACE} from '../../../styles';
import {Text} from '../../../ui';
import {AddressCard} from '../handover/AddressCard';
import {HandoverNotice} from '../handover/HandoverNotice';
import type {Moments} from '../useMoments';
import {Bubble} from './Bubble';
import type {SentRow} from './threadRows';

interface Props {
  row: SentRow;
  thread: Thread;
  moments: Moments;
}

function Content({row: {message, outdated}, thread, moments}: Props) {
  const {kind, body, mine, pickup_at} = message;
  switch (kind) {
    case 'text':
      return <Bubble body={body} mine={mine} />;
    case 'address':
      return <AddressCard message={message} thread={thread} />;
    default:
      return (
        <HandoverNotice
          kind={kind}
          mine={mine}
          thread={thread}
          pickup={pickup_at && moments.full(pickup_at)}
          outdated={outdated}
        />
      );
  }
}

export function MessageRow(props: Props) {
  const {row, moments} = props;
  const {created_at, read_at} = row.message;
  return (
    <View style={styles.row}>
      {row.dated && (
        <Text variant="tag" color="muted" centred style={styles.date}>
          {moments.full(created_at)}
        </Text>
      )}
      <Content {...props} />
      {row.hasReceipt && (
        <Text variant="tag" color="muted" style={styles.receipt}>
          {read_at ? `Read ${moments.brief(read_at)}` : 'Sent'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACE.xs, paddingVertical: 3},
  date: {paddingVertical: 2, fontWeight: '400'},
  receipt: {alignSelf: 'flex-end', fontWeight: '400'},
});
