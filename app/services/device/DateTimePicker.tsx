import {TZDate} from '@date-fns/tz';
import NativePicker from '@react-native-community/datetimepicker';
import type {DateTimePickerProps} from '../ports/dateTimePicker';

function combine(day: Date, time: Date, timeZone: string): Date {
  const wallClock = new TZDate(time.getTime(), timeZone);
  const combined = new TZDate(day.getTime(), timeZone);
  combined.setHours(wallClock.getHours(), wallClock.getMinutes(), 0, 0);
  return new Date(combined.getTime());
}

export function DateTimePicker({
  timeZone,
  onChange,
  ...props
}: DateTimePickerProps) {
  const {mode, value} = props;
  return (
    <NativePicker
      {...props}
      display="compact"
      timeZoneName={timeZone}
      // It answers with a whole date, of which only the half that it shows was picked.
      onValueChange={(_event, picked) =>
        onChange(
          mode === 'date'
            ? combine(picked, value, timeZone)
            : combine(value, picked, timeZone),
        )
      }
    />
  );
}
