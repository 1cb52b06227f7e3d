import {StyleSheet, View} from 'react-native';
import {nameOf} from '../../../../contract/posts';
import type {Thread} from '../../../../contract/threads';
import {SPACE} from '../../../styles';
import {Avatar, Badge, Inline} from '../../../ui';
import type {Moments} from '../useMoments';
import {ThreadRow} from './ThreadRow';

interface Props {
  thread: Thread;
  moments: Moments;
  when: string;
}

/** Someone who wrote about the user's own post, and how far their handover has come. */
export function AskerRow({thread, moments, when}: Props) {
  const {person, reservation, shared_place} = thread;
  const pickup = reservation?.pickup_at && moments.full(reservation.pickup_at);
  return (
    <ThreadRow
      thread={thread}
      title={nameOf(person)}
      when={when}
      leading={
        <View style={styles.avatar}>
          <Avatar person={person} size={40} />
        </View>
      }>
      {(reservation || shared_place) && (
        <Inline wrap gap={SPACE.xs} style={styles.badges}>
          {reservation && (
            <Badge label={pickup ?? 'Reserved'} icon="bookmark" tone="amber" />
          )}
          {shared_place && (
            <Badge label="Address shared" icon="location" tone="blue" />
          )}
        </Inline>
      )}
    </ThreadRow>
  );
}

const styles = StyleSheet.create({
  avatar: {paddingHorizontal: SPACE.xs},
  badges: {marginTop: 3},
});
