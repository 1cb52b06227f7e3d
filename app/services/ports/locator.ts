import type {Point} from '../../../contract/geo';

export interface Fix extends Point {
  accuracyM: number;
  /** How long ago the phone measured it. */
  ageMs: number;
}

export type LocateResult =
  {status: 'found'; fix: Fix} | {status: 'denied' | 'unavailable'};

export interface Locator {
  /** Asks for permission if need be. */
  locate(): Promise<LocateResult>;
}
