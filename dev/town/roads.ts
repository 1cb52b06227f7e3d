import {range, uniqBy} from 'es-toolkit';
import type {Feature} from 'geojson';
import {isParkland} from './blocks';
import {
  BLOCK,
  BLOCKS_ACROSS,
  BLOCKS_ALONG,
  DISTRICT_M,
  DISTRICTS,
  mainRoadName,
  spotIn,
  streetName,
  type District,
} from './districts';
import {isWild} from './landscape';
import type {Spot} from './plan';
import {line, stretch} from './shapes';

export const COUNTRYSIDE_KM = 50;
const STEP_M = 100;

/** The parts of a street that no park or river is drawn over, which can carry its name. */
function builtUpRuns(district: District, across: number) {
  const runs: Spot[][] = [[]];
  for (const along of range(STEP_M / 2, DISTRICT_M, STEP_M)) {
    const spot = spotIn(district, along, across);
    if (isWild(spot) || isParkland({district, along, across})) {
      runs.push([]);
    } else {
      runs.at(-1)?.push(spot);
    }
  }
  return runs.filter(run => run.length > 1);
}

function streetsOf(district: District) {
  const at = (along: number, across: number) => spotIn(district, along, across);
  return [
    ...range(1, BLOCKS_ACROSS).flatMap(street => {
      const across = street * BLOCK.depth;
      return [
        line('street', stretch(at(0, across), at(DISTRICT_M, across))),
        ...builtUpRuns(district, across).map(run =>
          line('streetName', run, streetName(district, street)),
        ),
      ];
    }),
    ...range(1, BLOCKS_ALONG).map(side => {
      const along = side * BLOCK.length;
      return line('street', stretch(at(along, 0), at(along, DISTRICT_M)));
    }),
  ];
}

/** Every district's edges, and the highways that carry on out of town. */
function mainRoads() {
  const edges = DISTRICTS.flatMap(({column, row}) =>
    [0, 1].flatMap(side => [
      {upright: true, road: column + side, from: row},
      {upright: false, road: row + side, from: column},
    ]),
  );
  const highways = range(-COUNTRYSIDE_KM, COUNTRYSIDE_KM).flatMap(from => [
    {upright: true, road: 0, from},
    {upright: false, road: from < 0 ? 0 : 2, from},
  ]);
  return uniqBy([...edges, ...highways], edge => JSON.stringify(edge)).map(
    ({upright, road, from}) => {
      const at = (km: number): Spot =>
        upright
          ? [road * DISTRICT_M, km * DISTRICT_M]
          : [km * DISTRICT_M, road * DISTRICT_M];
      return line(
        road % 2 ? 'avenue' : 'highway',
        stretch(at(from), at(from + 1)),
        mainRoadName(upright, road),
      );
    },
  );
}

export function roadFeatures(): Feature[] {
  return [...DISTRICTS.flatMap(streetsOf), ...mainRoads()];
}
