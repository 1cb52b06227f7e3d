import {range} from 'es-toolkit';
import type {Spot} from './plan';

/** A rounded piece of land or water, with a wandering edge. */
interface Patch {
  name: string;
  kind: 'bush' | 'water';
  centre: Spot;
  radius: number;
}

export const RIVER_NAME = 'Sallowby River';
export const RIVER_BANK_M = 75;

export const PATCHES: Patch[] = [
  {name: 'Corrowie Bushland', kind: 'bush', centre: [-2500, 1700], radius: 720},
  {name: 'Ibis Wetlands', kind: 'bush', centre: [1750, 1350], radius: 560},
  {
    name: 'Tarrel Golf Links',
    kind: 'bush',
    centre: [-1400, -2600],
    radius: 520,
  },
  {name: 'Boobook Hill', kind: 'bush', centre: [500, 3500], radius: 430},
  {name: 'Pipit Common', kind: 'bush', centre: [1600, -3400], radius: 380},
  {
    name: 'Warrendine Forest',
    kind: 'bush',
    centre: [-8200, 4200],
    radius: 3300,
  },
  {name: 'Mount Ellery Park', kind: 'bush', centre: [2600, 8800], radius: 3000},
  {
    name: 'Dunmarra Reserve',
    kind: 'bush',
    centre: [-3000, -8600],
    radius: 2900,
  },
  {name: 'Gundarra Range', kind: 'bush', centre: [-36_500, 4600], radius: 3100},
  {name: 'Lake Merrin', kind: 'water', centre: [1780, 1380], radius: 300},
  {name: 'Sallowby Bay', kind: 'water', centre: [8300, -2200], radius: 3900},
];

function reachOf({centre, radius}: Patch, angle: number) {
  const phase = centre[0];
  return (
    radius *
    (1 +
      0.16 * Math.sin(2 * angle + phase) +
      0.1 * Math.sin(3 * angle + 2 * phase) +
      0.04 * Math.sin(7 * angle))
  );
}

export function outlineOf(patch: Patch): Spot[] {
  return range(96).map(step => {
    const angle = (step * 2 * Math.PI) / 96;
    const reach = reachOf(patch, angle);
    return [
      patch.centre[0] + reach * Math.cos(angle),
      patch.centre[1] + reach * Math.sin(angle),
    ];
  });
}

/** The middle of the river, and half its width, which grows towards the bay. */
export function riverAt(east: number) {
  return {
    north:
      -470 -
      0.13 * east +
      330 * Math.sin(east / 1100) -
      45 * (1 - Math.cos(east / 170)),
    halfWidth: 18 + 16 * Math.exp(Math.min(east, 6000) / 1900),
  };
}

/** Whether a spot is in or beside the river, or in the bush, a lake or the bay. */
export function isWild([east, north]: Spot): boolean {
  const margin = 14;
  const river = riverAt(east);
  return (
    Math.abs(north - river.north) < river.halfWidth + RIVER_BANK_M + margin ||
    PATCHES.some(patch => {
      const [x, y] = [east - patch.centre[0], north - patch.centre[1]];
      const distance = Math.sqrt(x * x + y * y);
      return (
        distance < patch.radius * 1.4 &&
        distance < reachOf(patch, Math.atan2(y, x)) + margin
      );
    })
  );
}
