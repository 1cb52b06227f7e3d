import {tz} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {min} from 'date-fns/min';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {MOST_DAYS_AHEAD} from '../../../../contract/eventRules';
import {useNow} from '../../../services/useNow';
import {useServices} from '../../../services/useServices';
import {SPACE} from '../../../styles';
import {FieldError, Icon, Inline, RowRule, Text} from '../../../ui';
import {FieldAnchor} from '../../posts/form/FieldAnchor';
import {zoneName} from '../eventTimes';
import {toTimestamp, type EventFormValues} from './eventValues';

const ROWS = {
  starts_at: {label: 'Starts', noun: 'Start', icon: 'calendar-outline'},
  ends_at: {label: 'Ends', noun: 'End', icon: 'time-outline'},
} as const;

interface RowProps {
  name: keyof typeof ROWS;
  timeZone: string;
  latest?: Date;
  note?: string;
  onChange(picked: Date): void;
}

function WhenRow({name, latest, note, ...picker}: RowProps) {
  const {DateTimePicker} = useServices();
  const now = useNow();
  const {field, fieldState} = useController<EventFormValues, typeof name>({
    name,
  });
  const {label, noun, icon} = ROWS[name];
  const value = new Date(field.value);
  return (
    <FieldAnchor ref={field.ref}>
      <Inline wrap gap={6}>
        <Icon name={icon} size={22} />
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
        <DateTimePicker
          {...picker}
          mode="date"
          value={value}
          minimumDate={min([now, value])}
          maximumDate={latest}
          accessibilityLabel={`${noun} date`}
        />
        <DateTimePicker
          {...picker}
          mode="time"
          value={value}
          accessibilityLabel={`${noun} time`}
        />
      </Inline>
      <FieldError message={fieldState.error?.message} />
      {note ? (
        <Text variant="detail" color="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
      <RowRule style={styles.rule} />
    </FieldAnchor>
  );
}

export function WhenFields() {
  const {clock} = useServices();
  const {control, setValue, trigger} = useFormContext<EventFormValues>();
  const [starts_at, ends_at, time_zone] = useWatch({
    control,
    name: ['starts_at', 'ends_at', 'time_zone'],
  });
  // Nothing here knows the address's zone, so the host is always told which is in use.
  const onPhone = time_zone === clock.timeZone() ? ', as on your phone' : '';

  function setEnd(end: Date) {
    setValue('ends_at', toTimestamp(end));
    void trigger(['starts_at', 'ends_at']);
  }

  /** A new day takes the end along, at the same time on the clock. */
  function setStart(start: Date) {
    const zone = {in: tz(time_zone)};
    const days = differenceInCalendarDays(start, starts_at, zone);
    setValue('starts_at', toTimestamp(start));
    setEnd(addDays(ends_at, days, zone));
  }

  return (
    <>
      <WhenRow
        name="starts_at"
        timeZone={time_zone}
        latest={addDays(clock.now(), MOST_DAYS_AHEAD)}
        onChange={setStart}
      />
      <WhenRow
        name="ends_at"
        timeZone={time_zone}
        note={`In ${zoneName(time_zone)}${onPhone}`}
        onChange={setEnd}
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: {flexGrow: 1, marginLeft: 6},
  note: {alignSelf: 'flex-end'},
  rule: {marginBottom: -SPACE.xs},
});
