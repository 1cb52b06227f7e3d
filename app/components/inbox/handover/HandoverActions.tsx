import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {nameOf} from '../../../../contract/posts';
import type {Thread, ThreadPost} from '../../../../contract/threads';
import {Chip, Inline, showMenu, type MenuAction} from '../../../ui';
import {useMarkTaken} from '../../items/mutations';
import {useMoments} from '../useMoments';
import {useRelease} from './mutations';
import {PickupCalendarChip} from './PickupCalendarChip';
import {ReserveSheet} from './ReserveSheet';

interface Props {
  thread: Thread;
  post: ThreadPost;
  /** Puts the buttons away, and leaves their sheet be. */
  tucked: boolean;
}

/** Reserve and Mark taken for an item's giver; release and the calendar for its collector. */
export function HandoverActions({thread, post, tucked}: Props) {
  const {mine, reservation} = thread;
  const moments = useMoments();
  const [reserving, setReserving] = useState(false);
  const {markTaken, isPending: marking} = useMarkTaken();
  const release = useRelease(thread);

  const isActive =
    post.location_type && (post.state === 'open' || post.state === 'reserved');
  const pickupAt = reservation?.pickup_at;
  const chip = [styles.action, mine && styles.half];

  function showReservation() {
    const changeTime: MenuAction = {
      label: pickupAt ? 'Change pickup time' : 'Set a pickup time',
      icon: 'time-outline',
      onPress: () => setReserving(true),
    };
    showMenu({
      title: `Reserved for ${mine ? nameOf(thread.person) : 'you'}`,
      message: pickupAt
        ? `Pickup: ${moments.full(pickupAt)}`
        : 'No pickup time is set.',
      actions: [
        ...(mine ? [changeTime] : []),
        {
          label: 'Release reservation',
          icon: 'lock-open-outline',
          destructive: true,
          onPress: release.ask,
        },
      ],
    });
  }

  return (
    <>
      {isActive && !tucked && (mine || reservation) && (
        <Inline wrap style={styles.actions}>
          {reservation && (
            <Chip
              label={mine ? 'Reserved' : 'Reserved for you'}
              icon="bookmark"
              trailingIcon="chevron-down"
              kind="tinted"
              tone="amber"
              disabled={release.isPending}
              style={chip}
              onPress={showReservation}
            />
          )}
          {!reservation &&
            !thread.read_only &&
            post.location_type === 'home' && (
              <Chip
                label="Reserve"
                icon="bookmark-outline"
                style={chip}
                onPress={() => setReserving(true)}
              />
            )}
          {mine && (
            <Chip
              label="Mark taken"
              icon="checkmark-done"
              disabled={marking}
              style={chip}
              onPress={() =>
                markTaken({id: thread.parent_id, title: post.title})
              }
            />
          )}
          {!mine && pickupAt ? (
            <PickupCalendarChip
              thread={thread}
              title={post.title}
              pickupAt={pickupAt}
              style={chip}
            />
          ) : null}
        </Inline>
      )}
      {mine && (
        <ReserveSheet
          thread={thread}
          visible={reserving}
          onClose={() => setReserving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {rowGap: 0, marginBottom: -2},
  action: {flexGrow: 1},
  // The collector's labels are too long for equal halves of a small phone.
  half: {minWidth: '48.5%'},
});
