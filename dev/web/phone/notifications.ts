import {isEqual} from 'es-toolkit';
import type {PushMessage} from '../../../contract/push';
import {createChannel} from '../../standIns/channel';
import {createStandInPush} from '../../standIns/push';
import type {RequestPermission} from './permissions';
import type {PhoneStore} from './state';

export function createNotificationCentre(
  serverUrl: string,
  store: PhoneStore,
  request: RequestPermission,
) {
  const shown = createChannel<PushMessage>();

  function remove(matches: (message: PushMessage) => boolean) {
    store.setState(({notifications}) => ({
      notifications: notifications.filter(message => !matches(message)),
    }));
  }

  const push = createStandInPush({
    serverUrl,
    token: store.getState().pushToken,
    permission: async () => store.getState().permissions.notifications,
    requestPermission: () => request('notifications'),
    async show(message) {
      if (store.getState().permissions.notifications !== 'granted') {
        return;
      }
      remove(
        ({collapseId}) => !!collapseId && collapseId === message.collapseId,
      );
      store.setState(({notifications}) => ({
        notifications: [...notifications, message],
      }));
      shown.emit(message);
    },
    clear: async () => remove(() => true),
  });

  return {
    push,
    onShown: shown.subscribe,
    tap(message: PushMessage) {
      remove(other => isEqual(other, message));
      push.open(message.data);
    },
  };
}
