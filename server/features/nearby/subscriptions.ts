import type {Point} from '../../../contract/geo';
import type {ItemSearch} from '../../../contract/nearby';
import {isPro, proChoiceIn, withinFreeLimits} from '../../../contract/tiers';
import type {Viewer} from '../../context';
import type {Connection} from '../../realtime/connection';
import type {LiveContext} from '../../realtime/liveServer';
import {perProcess} from '../../realtime/perProcess';
import {toVector} from './listing';
import {Matcher} from './matcher';

/** The search that a socket follows. It falls back to the free limits when Pro lapses. */
export class Subscription {
  private readonly free: Matcher;
  private readonly pro?: Matcher;

  constructor(search: ItemSearch) {
    this.free = new Matcher(withinFreeLimits(search));
    this.pro = proChoiceIn(search) ? new Matcher(search) : undefined;
  }

  matcherFor(viewer: Viewer, now: Date): Matcher {
    return this.pro && isPro(viewer.proExpiresAt, now) ? this.pro : this.free;
  }
}

export const subscriptionsOf = perProcess(({connections}: LiveContext) =>
  connections.createRegistry<Subscription>(),
);

/** The sockets whose circle holds a public point, whatever their filters and blocks. */
export function subscribersAround(live: LiveContext, point: Point) {
  const [place, now] = [toVector(point), live.clock.now()];
  const around: Connection[] = [];
  subscriptionsOf(live).forEach((subscription, connection) => {
    if (subscription.matcherFor(connection.viewer, now).encircles(place)) {
      around.push(connection);
    }
  });
  return around;
}
