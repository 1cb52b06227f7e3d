import {inRange, range} from 'es-toolkit';
import {
  BLOCK,
  BLOCKS_ACROSS,
  BLOCKS_ALONG,
  DISTRICTS,
  spotIn,
  type District,
} from './districts';
import {isWild} from './landscape';
import {madeUpName} from './names';
import {chance, type Spot} from './plan';

/** A rectangle of a district, in metres along and across its streets. */
export interface Plot {
  district: District;
  along: number;
  across: number;
  length: number;
  depth: number;
}

export function centreOf({district, along, across, length, depth}: Plot): Spot {
  return spotIn(district, along + length / 2, across + depth / 2);
}

export function cornersOf(plot: Plot): Spot[] {
  const {district, along, across, length, depth} = plot;
  return [
    spotIn(district, along, across),
    spotIn(district, along + length, across),
    spotIn(district, along + length, across + depth),
    spotIn(district, along, across + depth),
  ];
}

function parkOf(district: District): Plot & {name: string} {
  if (district.column === -1 && district.row === 0) {
    const name = 'Wrenmoor Park';
    return {name, district, along: 600, across: 0, length: 200, depth: 300};
  }
  const pick = (choices: number, seed: number) =>
    Math.floor(choices * chance(district.index, seed));
  return {
    name: madeUpName(district.index * 11, pick(3, 1) ? 'Park' : 'Reserve'),
    district,
    along: pick(4, 2) * BLOCK.length,
    across: (3 + pick(3, 3)) * BLOCK.depth,
    length: (pick(3, 4) ? 1 : 2) * BLOCK.length,
    depth: (2 + pick(2, 5)) * BLOCK.depth,
  };
}

export const PARKS = DISTRICTS.map(parkOf).filter(
  park => ![centreOf(park), ...cornersOf(park)].some(isWild),
);

export function isParkland({
  district,
  along,
  across,
}: Omit<Plot, 'length' | 'depth'>): boolean {
  return PARKS.some(
    park =>
      park.district === district &&
      inRange(along - park.along, park.length) &&
      inRange(across - park.across, park.depth),
  );
}

/** The blocks that have houses on them. */
export const BLOCKS: Plot[] = DISTRICTS.flatMap(district =>
  range(BLOCKS_ALONG * BLOCKS_ACROSS).map(index => ({
    district,
    along: (index % BLOCKS_ALONG) * BLOCK.length,
    across: Math.floor(index / BLOCKS_ALONG) * BLOCK.depth,
    ...BLOCK,
  })),
).filter(block => !isParkland(block));
