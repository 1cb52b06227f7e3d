import {METRES_PER_DEGREE, toRadians, type Point} from '../../contract/geo';

/** Metres east and north of Wrenmoor's crossroads, on the town's square plan. */
export type Spot = readonly [east: number, north: number];

export const TOWN_TIME_ZONE = 'Australia/Sydney';

const CROSSROADS = {lat: -33.89, lng: 151.1};
const METRES_PER_DEGREE_EAST =
  METRES_PER_DEGREE * Math.cos(toRadians(CROSSROADS.lat));
const TILT = toRadians(11);

const toSixPlaces = (degrees: number) => Math.round(degrees * 1e6) / 1e6;
const swell = (metres: number, wavelength: number) =>
  1 - Math.cos((2 * Math.PI * metres) / wavelength);

/** Lays the plan on the earth, bent and tilted so that no street is dead straight. */
export function toPoint([east, north]: Spot): Point {
  const x = east + 130 * swell(north, 4300) - 70 * swell(east + north, 3100);
  const y = north - 120 * swell(east, 5200) + 60 * swell(east - north, 3700);
  return {
    lat: toSixPlaces(
      CROSSROADS.lat +
        (x * Math.sin(TILT) + y * Math.cos(TILT)) / METRES_PER_DEGREE,
    ),
    lng: toSixPlaces(
      CROSSROADS.lng +
        (x * Math.cos(TILT) - y * Math.sin(TILT)) / METRES_PER_DEGREE_EAST,
    ),
  };
}

export function metresBetween(from: Spot, to: Spot): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** From 0 to 1, and always the same for the same numbers, so the town never changes. */
export function chance(...seeds: number[]): number {
  const mixed = seeds.reduce((sum, seed) => sum * 1.618 + seed * 12.9898, 7.13);
  const wave = Math.sin(mixed) * 43758.5453;
  return wave - Math.floor(wave);
}

/** Where a stand-in phone can stand. */
export const LOCATIONS = {
  ashvaneStreet: toPoint([-110, -96]),
  fernlockAvenue: toPoint([330, 104]),
  acrossTown: toPoint([2480, 2300]),
  outOfTown: toPoint([-38_000, 10]),
};
