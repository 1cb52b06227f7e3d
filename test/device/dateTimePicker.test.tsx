// @vitest-environment jsdom
import NativePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react';
import {expect, it, vi} from 'vitest';
import {DateTimePicker} from '../../app/services/device/DateTimePicker';

vi.mock('@react-native-community/datetimepicker', () => ({default: vi.fn()}));

// Sydney's clocks go forward on the night after.
const value = new Date('2030-10-05T09:30+10:00');

it.each([
  ['date', '2030-10-07T00:00:00+11:00', '2030-10-07T09:30+11:00'],
  ['time', '2030-01-01T23:15:42+11:00', '2030-10-05T23:15+10:00'],
])('replaces only the %s, in the given zone', (mode, picked, expected) => {
  const onChange = vi.fn();
  render(
    <DateTimePicker
      mode={mode}
      value={value}
      timeZone="Australia/Sydney"
      onChange={onChange}
    />,
  );
  const [native] = NativePicker.mock.lastCall;
  expect(native).toMatchObject({mode, value, timeZoneName: 'Australia/Sydney'});
  expect(native).not.toHaveProperty('onChange');

  native.onValueChange(
    {nativeEvent: {timestamp: Date.parse(picked)}},
    new Date(picked),
  );
  expect(onChange).toHaveBeenCalledExactlyOnceWith(new Date(expected));
});
