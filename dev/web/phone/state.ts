import {nanoid} from 'nanoid';
import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import type {CalendarEntry} from '../../../app/services/ports/calendar';
import type {Fix} from '../../../app/services/ports/locator';
import type {PushPermission} from '../../../app/services/ports/push';
import type {PushMessage, PushTarget} from '../../../contract/push';
import {LOCATIONS, TOWN_TIME_ZONE} from '../../town/plan';

export const PERMISSION_NAMES = [
  'location',
  'photos',
  'calendar',
  'notifications',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** All that a stand-in phone remembers, apart from the app's own storage. */
export interface PhoneState {
  /** Draws the status bar and the home bar, and keeps the app clear of them. */
  framed: boolean;
  showsBanners: boolean;
  appearance: 'auto' | 'light' | 'dark';
  airplaneMode: boolean;
  storeReachable: boolean;
  /** Null while there is no signal from the satellites. */
  fix: Fix | null;
  timeZone: string;
  permissions: Record<PermissionName, PushPermission>;
  sessionToken: string | null;
  pushToken: string;
  /** What the next start of the app is opened by. */
  launch: {url: string} | {target: PushTarget} | null;
  notifications: PushMessage[];
  calendar: Record<keyof CalendarEntry, string>[];
  openedUrls: string[];
  shares: {title: string; url: string}[];
}

export const GOOD_FIX = {accuracyM: 8, ageMs: 0};

const newPhone = (): PhoneState => ({
  framed: true,
  showsBanners: true,
  appearance: 'auto',
  airplaneMode: false,
  storeReachable: true,
  fix: {...LOCATIONS.ashvaneStreet, ...GOOD_FIX},
  timeZone: TOWN_TIME_ZONE,
  permissions: {
    location: 'granted',
    photos: 'granted',
    calendar: 'unasked',
    notifications: 'granted',
  },
  sessionToken: null,
  pushToken: `phone-${nanoid()}`,
  launch: null,
  notifications: [],
  calendar: [],
  openedUrls: [],
  shares: [],
});

export type PhoneStore = ReturnType<typeof openPhoneStore>;

/** The phone's page and the controls beside it each open this, and see each other's changes. */
export function openPhoneStore(phoneId: string) {
  const name = `phone:${phoneId}`;
  const store = createStore(persist(newPhone, {name}));
  window.addEventListener('storage', ({key}) => {
    if (key === name) {
      void store.persist.rehydrate();
    }
  });
  return store;
}
