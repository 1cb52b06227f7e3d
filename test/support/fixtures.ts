import {addHours} from 'date-fns/addHours';
import {differenceInHours} from 'date-fns/differenceInHours';
import sharp from 'sharp';
import {METRES_PER_DEGREE, toRadians} from '../../contract/geo';

/** The point so many metres north and east of another. */
export function offset(point, northM, eastM = 0) {
  const metresPerDegreeEast =
    METRES_PER_DEGREE * Math.cos(toRadians(point.lat));
  return {
    lat: point.lat + northM / METRES_PER_DEGREE,
    lng: point.lng + eastM / metresPerDegreeEast,
  };
}

let spotsGiven = 0;

/** A place over 50 km from every other, so that tests on one server don't meet. */
export function freshSpot() {
  spotsGiven += 1;
  return {
    lat: -30.0123 + Math.floor(spotsGiven / 300),
    lng: -170.0456 + (spotsGiven % 300),
  };
}

export function itemFields(fields) {
  return {
    title: 'Timber dining chair',
    category: 'furniture',
    condition: 'good',
    location_type: 'kerb',
    ...fields,
  };
}

export function plainImage(width = 64, height = 48, background = 'teal') {
  return sharp({create: {width, height, channels: 4, background}});
}

export function photoForm(bytes, name = 'photo.jpg') {
  const form = new FormData();
  form.append('photo', new Blob([bytes], {type: 'image/jpeg'}), name);
  return form;
}

/** An event that runs from `start` to `end` hours after `now`. */
export function eventFields(now, {start = 24, end = start + 4, ...fields}) {
  return {
    type: 'garage_sale',
    title: 'Three-family garage sale',
    starts_at: addHours(now, start).toISOString(),
    ends_at: addHours(now, end).toISOString(),
    time_zone: 'Australia/Sydney',
    address: '14 Pemble St, Wrenmoor',
    ...fields,
  };
}

export function lifeHours({created_at, expires_at}) {
  return differenceInHours(expires_at, created_at, {roundingMethod: 'round'});
}
