import Geolocation from '@react-native-community/geolocation';
import {expect, it, vi} from 'vitest';
import {locator} from '../../app/services/device/locator';

vi.mock('@react-native-community/geolocation', () => ({
  default: {setRNConfiguration: vi.fn(), getCurrentPosition: vi.fn()},
}));
vi.useFakeTimers();

it('says how rough and how old a fix is', async () => {
  Geolocation.getCurrentPosition.mockImplementation(succeed =>
    succeed({
      coords: {latitude: -33.9, longitude: 151.2, accuracy: 3000, speed: -1},
      timestamp: Date.now() - 90_000,
    }),
  );
  expect(await locator.locate()).toEqual({
    status: 'found',
    fix: {lat: -33.9, lng: 151.2, accuracyM: 3000, ageMs: 90_000},
  });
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
