import {range} from 'es-toolkit';
import type {FeatureCollection} from 'geojson';
import {distanceMetres, type Point} from '../../contract/geo';
import {BLOCKS, centreOf, cornersOf, PARKS, type Plot} from './blocks';
import {BLOCK} from './districts';
import {farmFeatures} from './farms';
import {housesOf} from './houses';
import {
  outlineOf,
  PATCHES,
  RIVER_BANK_M,
  RIVER_NAME,
  riverAt,
} from './landscape';
import {SUBURBS} from './names';
import {toPoint, type Spot} from './plan';
import {COUNTRYSIDE_KM, roadFeatures} from './roads';
import {area, fenceAround, label, line} from './shapes';

function river() {
  const course = range(-COUNTRYSIDE_KM * 1000, 6500, 50).map(east => ({
    east,
    ...riverAt(east),
  }));
  const edge = (side: number, margin: number) =>
    course.map(({east, north, halfWidth}): Spot => [
      east,
      north + side * (halfWidth + margin),
    ]);
  const band = (margin: number) => [
    ...edge(1, margin),
    ...edge(-1, margin).reverse(),
  ];
  return [
    area('park', band(RIVER_BANK_M)),
    area('river', band(0)),
    line('path', edge(1, RIVER_BANK_M / 2)),
    line('riverName', edge(0, 0), RIVER_NAME),
  ];
}

function parkFeatures(park: Plot & {name: string}) {
  const [east, north] = centreOf(park);
  const oval = range(40).map((step): Spot => {
    const angle = (step * 2 * Math.PI) / 40;
    return [east + 68 * Math.cos(angle), north + 50 * Math.sin(angle)];
  });
  const fence = fenceAround(cornersOf(park));
  return [
    area('park', fence),
    line('parkside', fence),
    area('oval', oval),
    label('parkName', [east, north - 72], park.name),
  ];
}

/** All of the town but its buildings. */
export function townFeatures(): FeatureCollection {
  const features = [
    ...farmFeatures(),
    ...roadFeatures(),
    ...river(),
    ...PARKS.flatMap(parkFeatures),
    ...PATCHES.flatMap(patch => [
      area(patch.kind, outlineOf(patch)),
      label(`${patch.kind}Name`, patch.centre, patch.name),
    ]),
    ...SUBURBS.map(({centre, name}) => label('suburbName', centre, name)),
  ];
  return {type: 'FeatureCollection', features};
}

/** Buildings are too many to draw at once, so a map asks for those in view. */
export function buildingsAround(
  centre: Point,
  radiusM: number,
): FeatureCollection {
  const features = BLOCKS.filter(
    block =>
      distanceMetres(toPoint(centreOf(block)), centre) < radiusM + BLOCK.length,
  )
    .flatMap(housesOf)
    .map(house => area('building', cornersOf(house.building)));
  return {type: 'FeatureCollection', features};
}
