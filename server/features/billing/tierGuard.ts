import {isPro, proChoiceIn, type TieredFilters} from '../../../contract/tiers';
import type {Call} from '../../context';
import {Problem} from '../../problem';

type Caller = Pick<Call, 'viewer' | 'now'>;

export function requirePro({viewer, now}: Caller, what: string): void {
  if (!isPro(viewer.proExpiresAt, now)) {
    throw new Problem('pro_required', `${what} is part of Kerbfind Pro.`);
  }
}

/** Holds a free user to the free limits. */
export function requireTierFor(caller: Caller, filters: TieredFilters): void {
  const proChoice = proChoiceIn(filters);
  if (proChoice) {
    requirePro(caller, proChoice);
  }
}
