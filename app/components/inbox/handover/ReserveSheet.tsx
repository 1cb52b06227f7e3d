import {useMutation, useQueryClient} from '@tanstack/react-query';
import {addHours} from 'date-fns/addHours';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {nameOf} from '../../../../contract/posts';
import type {Reservation, Thread} from '../../../../contract/threads';
import {api} from '../../../services/api/client';
import {explain} from '../../../services/api/errors';
import {useNow} from '../../../services/useNow';
import {useServices} from '../../../services/useServices';
import {
  Button,
  FieldError,
  Inline,
  Notice,
  Sheet,
  Text,
  ToggleRow,
} from '../../../ui';
import {storeHandoverStep} from '../cache';

interface Props {
  thread: Thread;
  visible: boolean;
  onClose(): void;
}

export function ReserveSheet({thread, visible, onClose}: Props) {
  const {reservation} = thread;
  const {clock, DateTimePicker} = useServices();
  const queryClient = useQueryClient();
  const now = useNow();
  const [edited, setEdited] = useState<Reservation>();
  const chosen = edited ?? reservation ?? {pickup_at: null};
  const pickupAt =
    chosen.pickup_at === null ? null : new Date(chosen.pickup_at);
  const suggested = roundToNearestMinutes(addHours(now, 2), {nearestTo: 30});

  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: (wanted: Reservation) =>
      api.put<Thread>(`/threads/${thread.id}/reservation`, wanted),
    meta: {showsOwnError: true},
    onSuccess(reserved) {
      storeHandoverStep(queryClient, reserved);
      onClose();
    },
  });

  function choose(time: Date | null) {
    setEdited({pickup_at: time?.toISOString() ?? null});
    reset();
  }

  return (
    <Sheet
      visible={visible}
      title={`Reserve for ${nameOf(thread.person)}`}
      footer={
        <Button
          label={reservation ? 'Save' : 'Reserve it'}
          busy={isPending}
          onPress={() => mutate(chosen)}
        />
      }
      onClose={onClose}
      onHidden={() => {
        setEdited(undefined);
        reset();
      }}>
      <Text color="muted">
        It stays on the map marked Reserved, and nobody else sees who it’s for.
        Either of you can release it.
      </Text>
      {thread.post?.state === 'reserved' && !reservation && (
        <Notice
          icon="swap-horizontal"
          message="It’s reserved for someone else. They’ll be told that you’ve released theirs."
        />
      )}
      <ToggleRow
        label="Pickup time"
        icon="time-outline"
        hint="They’re reminded an hour before"
        value={pickupAt !== null}
        onChange={on => choose(on ? suggested : null)}
      />
      {pickupAt && (
        <Inline wrap style={styles.pickers}>
          {(['date', 'time'] as const).map(mode => (
            <DateTimePicker
              key={mode}
              mode={mode}
              value={pickupAt}
              timeZone={clock.timeZone()}
              minimumDate={mode === 'date' ? now : undefined}
              accessibilityLabel={mode === 'date' ? 'Date' : 'Time'}
              onChange={choose}
            />
          ))}
        </Inline>
      )}
      <FieldError message={error ? explain(error) : undefined} />
    </Sheet>
  );
}

const styles = StyleSheet.create({pickers: {marginLeft: 34}});
