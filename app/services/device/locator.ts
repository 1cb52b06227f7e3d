import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {Fix, LocateResult, Locator} from '../ports/locator';

const SHARP_M = 40;
const FRESH_MS = 10_000;
const SHARPENING_MS = 3000;

const OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: FRESH_MS,
  // It also runs while the permission prompt is showing.
  timeout: 20_000,
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
});

function toFix({coords, timestamp}: GeolocationResponse): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    ageMs: Math.max(0, Date.now() - timestamp),
  };
}

const isSharp = (fix: Fix) => fix.accuracyM <= SHARP_M && fix.ageMs <= FRESH_MS;

/** This prompts by itself. The library's requestAuthorization may never call back. */
function firstFix(): Promise<Fix> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(toFix(position)),
      reject,
      OPTIONS,
    );
  });
}

/** iOS answers first with what it has to hand, which can be streets away. GPS follows. */
function sharpen(first: Fix): Promise<Fix> {
  return new Promise(resolve => {
    let latest = first;
    const timer = setTimeout(finish, SHARPENING_MS);
    const watch = Geolocation.watchPosition(
      position => {
        latest = toFix(position);
        if (isSharp(latest)) {
          finish();
        }
      },
      finish,
      OPTIONS,
    );
    function finish() {
      clearTimeout(timer);
      Geolocation.clearWatch(watch);
      resolve(latest);
    }
  });
}

async function found(fix: Fix): Promise<LocateResult> {
  return {status: 'found', fix: isSharp(fix) ? fix : await sharpen(fix)};
}

function failed({code, PERMISSION_DENIED}: GeolocationError): LocateResult {
  return {status: code === PERMISSION_DENIED ? 'denied' : 'unavailable'};
}

export const locator: Locator = {locate: () => firstFix().then(found, failed)};
