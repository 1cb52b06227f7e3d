import {range} from 'es-toolkit';
import {centreOf, type Plot} from './blocks';
import {BLOCK, BLOCKS_ALONG, isMainRoad, spotIn, streetName} from './districts';
import {isWild} from './landscape';
import {chance, type Spot} from './plan';

const HOUSES_IN_A_ROW = 7;
const HOUSES_IN_A_STREET = HOUSES_IN_A_ROW * BLOCKS_ALONG;
const CORNER_M = 12;
const FRONTAGE_M = (BLOCK.length - 2 * CORNER_M) / HOUSES_IN_A_ROW;

export interface House {
  number: number;
  street: string;
  building: Plot;
  /** The front gate. */
  gate: Spot;
}

/** Numbers rise away from the crossroads. On a main road, its two arms take turns. */
function placeInStreet(block: Plot, street: number, lot: number) {
  const {upright, row, column} = block.district;
  const place =
    (upright ? row : column) * HOUSES_IN_A_STREET +
    (block.along / BLOCK.length) * HOUSES_IN_A_ROW +
    lot;
  const [arm, fromCrossroads] = place < 0 ? [1, -1 - place] : [0, place];
  const districtsOut = Math.floor(fromCrossroads / HOUSES_IN_A_STREET);
  const earlier = isMainRoad(street) ? 2 * districtsOut + arm : 0;
  return earlier * HOUSES_IN_A_STREET + (fromCrossroads % HOUSES_IN_A_STREET);
}

/** `side` is 0 for the row on the block's near street, and 1 for its far one. */
function houseAt(block: Plot, side: number, lot: number): House {
  const {district} = block;
  const street = block.across / BLOCK.depth + side;
  const kerb = street * BLOCK.depth;
  const middle = block.along + CORNER_M + (lot + 0.5) * FRONTAGE_M;
  const vary = (seed: number) =>
    chance(district.index, middle, kerb + side, seed);
  const length = 14 + 8 * vary(1);
  const depth = 15 + 14 * vary(2);
  const setback = 15 + 4 * vary(3);
  return {
    number: 2 * placeInStreet(block, street, lot) + 1 + side,
    street: streetName(district, street),
    gate: spotIn(district, middle, side ? kerb - 9 : kerb + 9),
    building: {
      district,
      along: middle - length / 2,
      across: side ? kerb - setback - depth : kerb + setback,
      length,
      depth,
    },
  };
}

export function housesOf(block: Plot): House[] {
  return [0, 1]
    .flatMap(side =>
      range(HOUSES_IN_A_ROW).map(lot => houseAt(block, side, lot)),
    )
    .filter(house => !isWild(centreOf(house.building)));
}
