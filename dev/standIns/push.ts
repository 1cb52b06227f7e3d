import axios from 'axios';
import type {Push, PushPermission} from '../../app/services/ports/push';
import type {PushMessage, PushTarget} from '../../contract/push';
import {createChannel} from './channel';
import type {Synced} from './sync';

interface PushOptions {
  serverUrl: string;
  /** This phone's push token. */
  token: string;
  permission(): Promise<PushPermission>;
  /** Asks if need be, and resolves whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  clear(): Promise<void>;
}

interface StandInPush extends Push, Synced {
  /** Acts as a tap on a notification. */
  open(target: PushTarget): void;
}

/** Collects this phone's pushes from the development server, in place of APNs. */
export function createStandInPush(options: PushOptions): StandInPush {
  const messages = createChannel<PushMessage>();
  const taps = createChannel<PushTarget>({holds: true});
  let seen = Infinity;

  return {
    permission: options.permission,
    register: async () =>
      (await options.requestPermission()) ? options.token : null,
    onMessage: messages.subscribe,
    showLocal: options.show,
    onOpen: taps.subscribe,
    clear: options.clear,
    open: taps.emit,
    async sync() {
      const {data} = await axios.get<{
        pushes: (PushMessage & {token: string})[];
      }>(`${options.serverUrl}/dev/pushes`);
      const fresh = data.pushes.slice(seen);
      seen = data.pushes.length;
      for (const {token, ...message} of fresh) {
        if (token === options.token) {
          messages.emit(message);
        }
      }
    },
  };
}
