import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {LocateResult, Locator} from '../ports/locator';

const OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 10_000,
  // It also runs while the permission prompt is showing.
  timeout: 20_000,
};

function found({coords, timestamp}: GeolocationResponse): LocateResult {
  return {
    status: 'found',
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      ageMs: Math.max(0, Date.now() - timestamp),
    },
  };
}

function failed({code, PERMISSION_DENIED}: GeolocationError): LocateResult {
  return {status: code === PERMISSION_DENIED ? 'denied' : 'unavailable'};
}

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
});

export const locator: Locator = {
  // This prompts by itself. The library's requestAuthorization may never call back.
  locate: () =>
    new Promise<GeolocationResponse>((resolve, reject) => {
      Geolocation.getCurrentPosition(resolve, reject, OPTIONS);
    }).then(found, failed),
};
