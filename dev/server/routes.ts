import {z} from 'zod';
import {authProviderSchema} from '../../contract/account';
import {opaqueString} from '../../contract/text';
import {publicRoute, type Route} from '../../server/http/route';
import {parse} from '../../server/parse';
import type {MovableClock} from './clock';
import type {IdentityProvider} from './identityProvider';
import type {PushRecorder} from './pushRecorder';
import {settleJobs} from './settle';
import {storeRoutes} from './store/routes';
import type {StandInStore} from './store/standInStore';

export interface StandIns {
  clock: MovableClock;
  identityProvider: IdentityProvider;
  pushRecorder: PushRecorder;
  store: StandInStore;
}

const identitySchema = z.object({
  provider: authProviderSchema,
  subject: opaqueString(255),
});
const advanceSchema = z.object({advance_seconds: z.number().min(0).max(1e9)});

export function devRoutes(
  {clock, identityProvider, pushRecorder, store}: StandIns,
  sweepNow: () => Promise<void>,
): Route[] {
  return [
    publicRoute('post', '/dev/identity', (_work, {body}) => {
      const {provider, subject} = parse(identitySchema, body);
      return identityProvider.credentialsFor(provider, subject);
    }),
    publicRoute('get', '/dev/clock', async ({now}) => ({now})),
    publicRoute('post', '/dev/clock', async ({db}, {body}) => {
      const seconds = parse(advanceSchema, body).advance_seconds;
      // What is already queued, such as an alert, belongs to the time before the jump.
      await settleJobs(db);
      await clock.advance(db, seconds);
      await sweepNow();
      await settleJobs(db);
      return {now: clock.now()};
    }),
    publicRoute('get', '/dev/pushes', async () => ({
      pushes: pushRecorder.pushes,
    })),
    ...storeRoutes(store),
  ];
}
