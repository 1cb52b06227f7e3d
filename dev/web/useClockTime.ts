import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {useSyncExternalStore} from 'react';
import type {Clock} from '../../app/services/ports/clock';

/** A clock's time in its own zone, written in a date-fns pattern. */
export function useClockTime(clock: Clock, pattern: string): string {
  return useSyncExternalStore(clock.onTick, () =>
    format(new TZDate(clock.now(), clock.timeZone()), pattern),
  );
}
