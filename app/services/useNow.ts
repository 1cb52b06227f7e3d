import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** The time, renewed on each of the clock's ticks. */
export function useNow(): Date {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.onTick(() => setNow(clock.now())), [clock]);
  return now;
}
