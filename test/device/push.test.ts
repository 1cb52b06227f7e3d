import notifee, {EventType} from '@notifee/react-native';
import {randomUUID} from 'node:crypto';
import {afterEach, expect, it, vi} from 'vitest';
import {createPush} from '../../app/services/device/push';
import {apns} from '../../modules/kerbfind-native';

vi.mock('@notifee/react-native', () => ({
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  EventType: {DISMISSED: 0, PRESS: 1, DELIVERED: 3},
  default: {
    getNotificationSettings: vi.fn(),
    requestPermission: vi.fn(async () => ({authorizationStatus: 1})),
    displayNotification: vi.fn(),
    onForegroundEvent: vi.fn(),
    onBackgroundEvent: vi.fn(),
  },
}));
vi.mock('../../modules/kerbfind-native', async () => ({
  apns: {
    ...(await import('./nativeEvents')).nativeEvents(),
    token: vi.fn(async () => 'c0ffee'),
  },
}));

afterEach(() => vi.useRealTimers());

const data = {type: 'thread', id: randomUUID()};
const message = {title: 'Mia', body: 'Is it still there?', data};

it.each([
  [-1, 'unasked'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'reads status %i as %s, without asking',
  async (authorizationStatus, permission) => {
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
    expect(await createPush().permission()).toBe(permission);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  },
);

it('gives a token only with permission', async () => {
  expect(await createPush().register()).toBe('c0ffee');
  notifee.requestPermission.mockResolvedValue({authorizationStatus: 0});
  expect(await createPush().register()).toBeNull();
});

it('gives up on a token that never comes', async () => {
  vi.useFakeTimers();
  apns.token.mockReturnValue(new Promise(() => {}));
  const outcome = createPush().register().catch(String);
  await vi.runAllTimersAsync();
  expect(await outcome).toMatch('timed out');
});

it('shows a push that came in the foreground as APNs would have', () => {
  const push = createPush();
  const leave = push.onMessage(push.showLocal);
  apns.emit('onMessage', {...message, identifier: 'reminder', silent: true});
  apns.emit('onMessage', {
    ...message,
    identifier: 'unknown',
    silent: false,
    data: {},
  });
  leave();
  expect(notifee.displayNotification.mock.calls).toStrictEqual([
    [{...message, id: 'reminder', ios: {threadId: data.id}}],
  ]);
});

it('hands Notifee no undefined value, which it refuses', async () => {
  await createPush().showLocal(message);
  expect(notifee.displayNotification.mock.lastCall).toStrictEqual([
    {...message, ios: {threadId: data.id, sound: 'default'}},
  ]);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'keeps the tap that launched the app for the first listener (%s)',
  channel => {
    const push = createPush();
    const [emit] = notifee[channel].mock.lastCall;
    emit({type: EventType.PRESS, detail: {notification: {data}}});

    const listener = vi.fn();
    push.onOpen(listener)();
    push.onOpen(listener);
    emit({type: EventType.DELIVERED, detail: {notification: {data}}});
    emit({type: EventType.PRESS, detail: {notification: {data: {}}}});
    expect(listener).toHaveBeenCalledExactlyOnceWith(data);
  },
);
