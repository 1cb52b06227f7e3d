import fc from 'fast-check';
import {EARTH_RADIUS_M, toRadians} from '../../contract/geo';

const toDegrees = radians => (radians * 180) / Math.PI;

/** The point so many metres along a bearing, over a pole or longitude 180 if need be. */
export function travel(from, bearingDegrees, metres) {
  const lat = toRadians(from.lat);
  const bearing = toRadians(bearingDegrees);
  const arc = metres / EARTH_RADIUS_M;
  const north = Math.sin(arc) * Math.cos(bearing);
  const x = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * north;
  const y = Math.sin(arc) * Math.sin(bearing);
  const z = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * north;
  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lng: ((from.lng + toDegrees(Math.atan2(y, x)) + 540) % 360) - 180,
  };
}

export const between = (min, max) =>
  fc.integer({min: 0, max: 1e6}).map(step => min + ((max - min) * step) / 1e6);

/** Anywhere, and often at or near a pole or longitude 180. */
export const anyPlace = fc.record({
  lat: fc.oneof(between(-90, 90), between(89.7, 90), between(-90, -89.7)),
  lng: fc.oneof(between(-180, 180), between(179.9, 180), between(-180, -179.9)),
});
