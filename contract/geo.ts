import {z} from 'zod';
import {queryNumber} from './fields';
import {RADIUS_KM} from './limits';

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. Its twin in SQL is `distance_m`. */
export function distanceMetres(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

// Arithmetic on a vanishingly small number is an underflow error in PostgreSQL.
const flushToZero = (degrees: number) =>
  Math.abs(degrees) < 1e-30 ? 0 : degrees;

export const latSchema = z
  .number('Latitude must be a number from -90 to 90.')
  .min(-90)
  .max(90)
  .overwrite(flushToZero);

export const lngSchema = z
  .number('Longitude must be a number from -180 to 180.')
  .min(-180)
  .max(180)
  .overwrite(flushToZero);

export const pointSchema = z.object({lat: latSchema, lng: lngSchema});

export const radiusKmSchema = z
  .number(`The radius must be from ${RADIUS_KM.min} to ${RADIUS_KM.max} km.`)
  .min(RADIUS_KM.min)
  .max(RADIUS_KM.max);

export const pointQuerySchema = z.object({
  lat: queryNumber(latSchema),
  lng: queryNumber(lngSchema),
});

/** Where a detail screen measures its distance from, if from anywhere. */
export const originQuerySchema = pointQuerySchema
  .partial()
  .refine(({lat, lng}) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    error: 'Give both lat and lng, or neither.',
  })
  .transform(({lat, lng}): Point | null =>
    lat === undefined || lng === undefined ? null : {lat, lng},
  );

/** The circle that items, events and requests are each listed within. */
export const circleQuerySchema = pointQuerySchema.extend({
  radius_km: queryNumber(radiusKmSchema).default(RADIUS_KM.default),
});

export type Circle = z.output<typeof circleQuerySchema>;
