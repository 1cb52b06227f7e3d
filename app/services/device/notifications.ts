import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import {
  pushTargetSchema,
  type PushMessage,
  type PushTarget,
} from '../../../contract/push';
import type {PushPermission} from '../ports/push';

const PERMISSIONS: Record<AuthorizationStatus, PushPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'unasked',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const toPermission = (settings: NotificationSettings) =>
  PERMISSIONS[settings.authorizationStatus];

/** The phone's notification centre, wherever the messages come from. */
export const notifications = {
  permission: () => notifee.getNotificationSettings().then(toPermission),
  /** Asks if need be, and resolves whether notifications are allowed. */
  requestPermission: async () =>
    toPermission(await notifee.requestPermission()) === 'granted',
  clear: () => notifee.cancelAllNotifications(),

  async show({title, body, data, silent, collapseId}: PushMessage) {
    // Notifee throws on a key whose value is undefined.
    await notifee.displayNotification({
      ...(collapseId && {id: collapseId}),
      title,
      body,
      data,
      ios: {threadId: data.id, ...(!silent && {sound: 'default'})},
    });
  },

  /** Call it once, at launch: Notifee tells of the tap that started the app only then. */
  handleTaps(open: (target: PushTarget) => void) {
    async function onEvent({type, detail}: Event) {
      const target = pushTargetSchema.safeParse(detail.notification?.data);
      if (type === EventType.PRESS && target.success) {
        open(target.data);
      }
    }
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
  },
};
