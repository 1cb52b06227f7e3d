import {z} from 'zod';
import type {Clock} from '../../app/services/ports/clock';
import {createChannel} from './channel';
import type {Synced} from './sync';

const TICK_MS = 15_000;
/** A smaller difference is only the time that an answer took to arrive. */
const JUMP_MS = 5000;

const timeSchema = z.object({now: z.string()});

interface ClockOptions {
  serverUrl: string;
  timeZone(): string;
}

/** Keeps the development server's time, which can be moved on. */
export function createServerClock(options: ClockOptions): Clock & Synced {
  const ticks = createChannel();
  let offsetMs = 0;
  setInterval(() => ticks.emit(), TICK_MS);

  return {
    now: () => new Date(Date.now() + offsetMs),
    timeZone: options.timeZone,
    onTick: ticks.subscribe,
    async sync() {
      // Not axios: the preview's airplane mode cuts that, and time passes regardless.
      const response = await fetch(`${options.serverUrl}/dev/clock`);
      const {now} = timeSchema.parse(await response.json());
      const measuredMs = Date.parse(now) - Date.now();
      if (Math.abs(measuredMs - offsetMs) > JUMP_MS) {
        offsetMs = measuredMs;
        ticks.emit();
      }
    },
  };
}
