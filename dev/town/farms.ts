import {range} from 'es-toolkit';
import type {Feature} from 'geojson';
import {DISTRICT_M, DISTRICTS} from './districts';
import {chance, type Spot} from './plan';
import {area, fenceAround, line, stretch} from './shapes';

const FARMS_KM = 14;

/** A square outside town: perhaps a green paddock, and a lane along an edge or two. */
function farmAt(column: number, row: number) {
  const at = (east: number, north: number): Spot => [
    (column + east) * DISTRICT_M,
    (row + north) * DISTRICT_M,
  ];
  const roll = (seed: number) => chance(column, row, seed);
  const [wide, tall] =
    roll(1) < 0.5 ? [1, 0.4 + 0.6 * roll(2)] : [0.4 + 0.6 * roll(2), 1];
  const corners = [at(0, 0), at(wide, 0), at(wide, tall), at(0, tall)];
  return [
    roll(3) < 0.8 && area('paddock', fenceAround(corners, 3)),
    column % 3 === 0 && line('lane', stretch(at(0, 0), at(0, 1), 5)),
    row % 4 === 0 && line('lane', stretch(at(0, 0), at(1, 0), 5)),
  ].filter(feature => feature !== false);
}

export function farmFeatures(): Feature[] {
  const squares = range(-FARMS_KM, FARMS_KM);
  return squares.flatMap(column =>
    squares
      .filter(
        row =>
          !DISTRICTS.some(town => town.column === column && town.row === row),
      )
      .flatMap(row => farmAt(column, row)),
  );
}
