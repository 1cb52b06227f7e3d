import {addYears} from 'date-fns/addYears';
import {subMinutes} from 'date-fns/subMinutes';
import {subMonths} from 'date-fns/subMonths';
import {zipObject} from 'es-toolkit';
import {alertRuleSchema, newSavedFilterSchema} from '../../contract/pro';
import {PRO_PRODUCT_IDS} from '../../contract/products';
import {isPro} from '../../contract/tiers';
import type {Call, Viewer, Work} from '../../server/context';
import {setRule} from '../../server/features/alerts/service';
import {recordNotification} from '../../server/features/billing/service';
import {saveFilter} from '../../server/features/savedFilters/service';
import {deleteSession} from '../../server/features/sessions/queries';
import {authenticate, signIn} from '../../server/features/sessions/service';
import {upsertUser} from '../../server/features/users/queries';
import {changeProfile} from '../../server/features/users/service';
import type {DevServer} from '../server/startDevServer';
import {sell} from '../server/store/ledger';
import {placeNear} from '../town/placeNear';
import {
  NEIGHBOUR_NAMES,
  neighbourNamed,
  type NeighbourName,
} from './neighbours';
import {PORTRAITS} from './pictures/library';
import type {Moment} from './story';
import {upload} from './upload';

const SUBSCRIBER: NeighbourName = 'Priya';
const SAVED_FILTERS = [
  {name: 'Books on my walk', categories: ['books'], radius_km: 2},
  {
    name: 'Good furniture today',
    categories: ['furniture', 'homewares'],
    conditions: ['as_new', 'good'],
    radius_km: 5,
    recency_hours: 24,
  },
];

/** Gives a call that a neighbour makes at a moment in the past. */
export type Cast = (moment: Moment) => Call;

async function subscribe({store}: DevServer, call: Call) {
  const expiry = addYears(call.now, 1);
  const sale = await sell(call, PRO_PRODUCT_IDS.yearly, expiry);
  await recordNotification(
    call,
    await store.signNotification('SUBSCRIBED', sale),
  );
  return expiry;
}

async function setUpProfile(call: Call, name: NeighbourName) {
  const home = placeNear(neighbourNamed(name).home);
  await changeProfile(call, {
    display_name: name,
    avatar_photo_id: await upload(call, PORTRAITS[name]),
    home_lat: home.lat,
    home_lng: home.lng,
  });
  if (name === SUBSCRIBER) {
    const rule = {
      centre: 'home',
      radius_km: 2,
      categories: ['furniture', 'books'],
    };
    await setRule(call, alertRuleSchema.parse({...home, ...rule}));
    for (const filter of SAVED_FILTERS) {
      await saveFilter(call, newSavedFilterSchema.parse(filter));
    }
  }
}

async function join(server: DevServer, work: Work, name: NeighbourName) {
  const {provider, subject} = neighbourNamed(name);
  const credentials = await server.identityProvider.credentialsFor(
    provider,
    subject,
  );
  const onJoining = {...work, now: subMonths(work.now, 10)};
  await upsertUser(onJoining, provider, {subject});
  const {token, user} = await signIn(work, provider, credentials);
  const viewer = {...(await authenticate(work, token))};
  await deleteSession(work.db, viewer.sessionId);
  return {user, viewer};
}

async function moveIn(
  server: DevServer,
  work: Work,
  name: NeighbourName,
): Promise<Viewer> {
  const {user, viewer} = await join(server, work, name);

  if (name === SUBSCRIBER && !isPro(viewer.proExpiresAt, work.now)) {
    viewer.proExpiresAt = await subscribe(server, {...work, viewer});
  }
  if (!user.display_name) {
    await setUpProfile({...work, viewer}, name);
  }
  return viewer;
}

/** Signs up the neighbours who aren't there yet, and leaves the others' profiles alone. */
export async function gatherCast(server: DevServer, work: Work): Promise<Cast> {
  const viewers = zipObject(
    NEIGHBOUR_NAMES,
    await Promise.all(NEIGHBOUR_NAMES.map(name => moveIn(server, work, name))),
  );
  return ({who, minutesAgo}) => ({
    ...work,
    viewer: viewers[who],
    now: subMinutes(work.now, minutesAgo),
  });
}
