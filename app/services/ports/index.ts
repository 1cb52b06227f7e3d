import type {Billing} from './billing';
import type {Calendar} from './calendar';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {DateTimePicker} from './dateTimePicker';
import type {Identity} from './identity';
import type {Links} from './links';
import type {Locator} from './locator';
import type {Maps} from './maps';
import type {PhotoFiles, PhotoPicker} from './photos';
import type {Push} from './push';
import type {OpenSocket} from './socket';
import type {KeyValueStore, TokenStore} from './storage';

/** All that the app needs from outside. An entry point builds and hands it in. */
export interface Services {
  /** The server's address, with no trailing slash. */
  serverUrl: string;
  billing: Billing;
  calendar: Calendar;
  clock: Clock;
  connectivity: Connectivity;
  DateTimePicker: DateTimePicker;
  identity: Identity;
  links: Links;
  locator: Locator;
  maps: Maps;
  openSocket: OpenSocket;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  push: Push;
  storage: KeyValueStore;
  tokenStore: TokenStore;
}
