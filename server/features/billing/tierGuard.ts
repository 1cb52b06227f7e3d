import {isPro, proChoiceIn, type TieredFilters} from '../../../contract/tiers';
import type {Call, Context} from '../../context';
import {Problem} from '../../problem';
import type {Connection} from '../../realtime/connection';
import {refreshViewers} from '../sessions/live';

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

/** `requireTierFor` a frame, which can overtake the news of a purchase or a refund. */
export async function requireTierOnSocket(
  {db, clock}: Context,
  connection: Connection,
  filters: TieredFilters,
): Promise<void> {
  if (proChoiceIn(filters)) {
    await refreshViewers(db, [connection]);
    requireTierFor({viewer: connection.viewer, now: clock.now()}, filters);
  }
}
