import {range} from 'es-toolkit';
import {madeUpName} from './names';
import {chance, type Spot} from './plan';

export const DISTRICT_M = 1000;
export const BLOCK = {length: 200, depth: 100};
export const BLOCKS_ALONG = DISTRICT_M / BLOCK.length;
export const BLOCKS_ACROSS = DISTRICT_M / BLOCK.depth;

const REACH = 6;

/** A square between main roads. Its streets all run one way, joined by side streets. */
export interface District {
  index: number;
  column: number;
  row: number;
  /** Whether its streets run north, not east. */
  upright: boolean;
}

// Keyed by column, row and street.
const CENTRAL_STREETS: Record<string, string> = {
  '-1,-1,9': 'Ashvane St',
  '-1,-1,8': 'Quillet St',
  '0,-1,9': 'Pemble St',
  '0,0,1': 'Fernlock Ave',
  '-1,0,7': 'Maybrick St',
};

export const DISTRICTS: District[] = range(-REACH, REACH)
  .flatMap(column => range(-REACH, REACH).map(row => ({column, row})))
  .map(cell => ({...cell, out: Math.hypot(cell.column + 0.5, cell.row + 0.5)}))
  .filter(({column, row, out}) => out < 4.2 + 1.2 * chance(column, row))
  .map(({column, row, out}, index) => ({
    index,
    column,
    row,
    upright: out > 1 && chance(row, column, 1) < 0.5,
  }));

/** The spot so far along a district's streets, and so far across them. */
export function spotIn(
  district: District,
  along: number,
  across: number,
): Spot {
  const [east, north] = district.upright ? [across, along] : [along, across];
  return [
    district.column * DISTRICT_M + east,
    district.row * DISTRICT_M + north,
  ];
}

export function mainRoadName(upright: boolean, line: number): string {
  if (line === 0) {
    return upright ? 'Tinmouth Pde' : 'Larkwell Road';
  }
  return upright
    ? madeUpName(1020 + line, 'Pde')
    : madeUpName(1050 + line, 'Road');
}

export function isMainRoad(street: number): boolean {
  return street % BLOCKS_ACROSS === 0;
}

/** Streets count across the district. The first and the last are its main roads. */
export function streetName(district: District, street: number): string {
  const {index, column, row, upright} = district;
  if (isMainRoad(street)) {
    const line = (upright ? column : row) + street / BLOCKS_ACROSS;
    return mainRoadName(upright, line);
  }
  return (
    CENTRAL_STREETS[`${column},${row},${street}`] ??
    madeUpName(index * BLOCKS_ACROSS + street)
  );
}
