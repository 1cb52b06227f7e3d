import type {Subscribe} from './subscription';

export interface Connectivity {
  /** Tells the listener whether the server can be reached, now and on each change. */
  onChange: Subscribe<boolean>;
}
