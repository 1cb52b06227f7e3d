import type {Services} from '../ports';
import {openWebSocket} from '../webSocket';
import {calendar} from './calendar';
import {createConnectivity} from './connectivity';
import {DateTimePicker} from './DateTimePicker';
import {createLinks} from './links';
import {locator} from './locator';
import {createMaps} from './maps';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {storage, tokenStore} from './storage';

interface DeviceOptions {
  serverUrl: string;
  yandexKey?: string;
}

/** The adapters that every iPhone entry point shares. None needs an Apple or Google account. */
export function createDeviceServices({serverUrl, yandexKey}: DeviceOptions) {
  return {
    serverUrl,
    calendar,
    connectivity: createConnectivity(serverUrl),
    DateTimePicker,
    links: createLinks(),
    locator,
    maps: createMaps(yandexKey),
    openSocket: openWebSocket,
    photoFiles,
    photoPicker,
    storage,
    tokenStore,
  } satisfies Partial<Services>;
}
