import type {PushMessage, PushTarget} from '../../../contract/push';
import type {Subscribe} from './subscription';

export type PushPermission = 'unasked' | 'granted' | 'denied';

export interface Push {
  /** Reads the permission without asking for it. */
  permission(): Promise<PushPermission>;
  /** Asks for permission if need be. Resolves the token, or null if refused. */
  register(): Promise<string | null>;
  /** Pushes that arrive while the app is open. They show only through `showLocal`. */
  onMessage: Subscribe<PushMessage>;
  showLocal(message: PushMessage): Promise<void>;
  /** Taps on a notification. One that launched the app waits for the first listener. */
  onOpen: Subscribe<PushTarget>;
  /** Removes Kerbfind's notifications from the phone. */
  clear(): Promise<void>;
}
