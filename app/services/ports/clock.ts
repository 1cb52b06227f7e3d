import type {Subscribe} from './subscription';

export interface Clock {
  now(): Date;
  /** The phone's IANA time zone. */
  timeZone(): string;
  /** Fires often enough to keep "4 min ago" true. */
  onTick: Subscribe;
}
