import {withTimeout} from 'es-toolkit';
import {pushMessageSchema, type PushTarget} from '../../../contract/push';
import {apns} from '../../../modules/kerbfind-native';
import type {Push} from '../ports/push';
import {createMailbox} from './mailbox';
import {notifications} from './notifications';

// With no network, iOS gives neither a token nor an error.
const TOKEN_TIMEOUT_MS = 15_000;

export function createPush(): Push {
  const taps = createMailbox<PushTarget>();
  notifications.handleTaps(taps.deliver);

  return {
    permission: notifications.permission,
    async register() {
      return (await notifications.requestPermission())
        ? withTimeout(() => apns.token(), TOKEN_TIMEOUT_MS)
        : null;
    },
    onMessage(listener) {
      const subscription = apns.addListener('onMessage', push => {
        const fields = {...push, collapseId: push.identifier};
        const message = pushMessageSchema.safeParse(fields);
        if (message.success) {
          listener(message.data);
        }
      });
      return () => subscription.remove();
    },
    showLocal: notifications.show,
    onOpen: taps.subscribe,
    clear: notifications.clear,
  };
}
