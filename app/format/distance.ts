import {round} from 'es-toolkit';

/** "350 m", "1.2 km", or "About 600 m" for a place shown only roughly. */
export function formatDistance(metres: number, approximate = false): string {
  const step = approximate ? 100 : 10;
  const rounded = Math.max(step, Math.round(metres / step) * step);
  const distance =
    rounded < 1000
      ? `${rounded} m`
      : `${round(metres / 1000, metres < 10_000 ? 1 : 0)} km`;
  return approximate ? `About ${distance}` : distance;
}
