import type {Clock} from '../ports/clock';
import {onForeground} from './foreground';

const TICK_MS = 20_000;

export const clock: Clock = {
  now: () => new Date(),
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  onTick(listener) {
    const timer = setInterval(() => listener(), TICK_MS);
    const stopWatching = onForeground(listener);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  },
};
