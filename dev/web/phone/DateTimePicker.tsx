import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {set} from 'date-fns/set';
import type {DateTimePickerProps} from '../../../app/services/ports/dateTimePicker';

const INPUT_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
const SHOWN_FORMATS = {date: 'd MMM yyyy', time: 'h:mm aaa'};

/** The iPhone's compact picker: a grey pill, over the browser's own unseen input. */
export function DateTimePicker(props: DateTimePickerProps) {
  const {mode, timeZone, minimumDate, maximumDate} = props;
  const value = new TZDate(props.value, timeZone);
  const asInput = (date: Date) =>
    format(new TZDate(date, timeZone), INPUT_FORMATS[mode]);
  const asLimit = (date?: Date) =>
    date && mode === 'date' ? asInput(date) : undefined;

  function change(text: string) {
    const typed = parse(text, INPUT_FORMATS[mode], value);
    if (isValid(typed)) {
      const time = {hours: value.getHours(), minutes: value.getMinutes()};
      const picked = mode === 'date' ? set(typed, time) : typed;
      props.onChange(new Date(picked.getTime()));
    }
  }

  return (
    <span className="date-time-picker">
      <span aria-hidden>{format(value, SHOWN_FORMATS[mode])}</span>
      <input
        type={mode}
        aria-label={props.accessibilityLabel}
        value={asInput(value)}
        min={asLimit(minimumDate)}
        max={asLimit(maximumDate)}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => change(event.target.value)}
      />
    </span>
  );
}
