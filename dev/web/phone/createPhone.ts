import type {Services} from '../../../app/services/ports';
import type {Calendar} from '../../../app/services/ports/calendar';
import type {Locator} from '../../../app/services/ports/locator';
import {createStandInBilling} from '../../standIns/billing';
import {createServerClock} from '../../standIns/clock';
import {createStandInIdentity} from '../../standIns/identity';
import {createSheets} from '../../standIns/sheets';
import {loadMaps} from '../map';
import {DateTimePicker} from './DateTimePicker';
import {leaveAndReturn, setInFront} from './foreground';
import {createLinks} from './links';
import {createConnectivity, createSocketOpener} from './network';
import {createNotificationCentre} from './notifications';
import {createPermissionPrompt, type RequestPermission} from './permissions';
import {createPhotoFiles} from './photoFiles';
import {createPhotoPicker} from './photoPicker';
import {settle} from './settle';
import {openPhoneStore, type PhoneStore} from './state';
import {createStorage, createTokenStore} from './storage';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

declare global {
  interface Window {
    /** How the controls and the browser tests reach the phone on a page. */
    phone?: Phone;
  }
}

function createLocator(store: PhoneStore, request: RequestPermission): Locator {
  return {
    async locate() {
      if (!(await request('location'))) {
        return {status: 'denied'};
      }
      const {fix} = store.getState();
      return fix ? {status: 'found', fix} : {status: 'unavailable'};
    },
  };
}

function createCalendar(
  store: PhoneStore,
  request: RequestPermission,
): Calendar {
  return {
    async add({startsAt, endsAt, ...details}) {
      if (!(await request('calendar'))) {
        return 'denied';
      }
      const entry = {
        ...details,
        startsAt: new Date(startsAt).toISOString(),
        endsAt: new Date(endsAt).toISOString(),
      };
      store.setState(({calendar}) => ({calendar: [...calendar, entry]}));
      return 'added';
    },
  };
}

/** A stand-in for everything that the app needs from an iPhone. */
export async function createPhone(id: string) {
  const serverUrl = location.origin;
  const store = openPhoneStore(id);
  const tokenStore = createTokenStore(store);
  const sheets = createSheets();
  const request = createPermissionPrompt(store, sheets);
  const notifications = createNotificationCentre(serverUrl, store, request);

  const services = {
    serverUrl,
    billing: createStandInBilling({
      serverUrl,
      sheets,
      storage: createStorage(`phone:${id}:system:`),
      tokenStore,
      isReachable() {
        const {storeReachable, airplaneMode} = store.getState();
        return storeReachable && !airplaneMode;
      },
    }),
    calendar: createCalendar(store, request),
    clock: createServerClock({
      serverUrl,
      timeZone: () => store.getState().timeZone,
    }),
    connectivity: createConnectivity(store),
    DateTimePicker,
    identity: createStandInIdentity({serverUrl, sheets}),
    links: createLinks(store, sheets),
    locator: createLocator(store, request),
    maps: await loadMaps(),
    openSocket: createSocketOpener(store),
    photoFiles: createPhotoFiles(`phone:${id}:photos`),
    photoPicker: createPhotoPicker(sheets, request),
    push: notifications.push,
    storage: createStorage(`phone:${id}:app:`),
    tokenStore,
  } satisfies Services;

  return {
    services,
    store,
    sheets,
    notifications,
    setInFront,
    leaveAndReturn,
    settle,
  };
}
