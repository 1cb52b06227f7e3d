import Geolocation from '@react-native-community/geolocation';
import {expect, it, vi} from 'vitest';
import {locator} from '../../app/services/device/locator';

vi.mock('@react-native-community/geolocation', () => ({
  default: {
    setRNConfiguration: vi.fn(),
    getCurrentPosition: vi.fn(),
    watchPosition: vi.fn(() => 7),
    clearWatch: vi.fn(),
  },
}));
vi.useFakeTimers();

const position = (accuracy, ageMs = 0) => ({
  coords: {latitude: -33.9, longitude: 151.2, accuracy, speed: -1},
  timestamp: Date.now() - ageMs,
});

function locateFrom(first) {
  Geolocation.getCurrentPosition.mockImplementation(succeed => succeed(first));
  return locator.locate();
}

it('gives a sharp fix at once', async () => {
  expect(await locateFrom(position(5, 2000))).toEqual({
    status: 'found',
    fix: {lat: -33.9, lng: 151.2, accuracyM: 5, ageMs: 2000},
  });
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

it.each([
  ['rough', 65, 0],
  ['stale', 5, 600_000],
])(
  'waits for GPS after a %s first fix, then turns it off',
  async (_kind, accuracy, ageMs) => {
    const located = locateFrom(position(accuracy, ageMs));
    await vi.advanceTimersByTimeAsync(1000);
    const [report] = Geolocation.watchPosition.mock.lastCall;
    report(position(50));
    report(position(8));
    expect((await located).fix).toMatchObject({accuracyM: 8, ageMs: 0});
    expect(Geolocation.clearWatch).toHaveBeenCalledExactlyOnceWith(7);
  },
);

it('settles for a rough fix, as when Precise Location is off', async () => {
  const located = locateFrom(position(3000));
  await vi.runAllTimersAsync();
  expect((await located).fix.accuracyM).toBe(3000);
  expect(Geolocation.clearWatch).toHaveBeenCalledOnce();
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('reads error %i as %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_succeed, fail) =>
    fail({
      code,
      message: '',
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    }),
  );
  expect(await locator.locate()).toEqual({status});
});
