import {range, uniqBy} from 'es-toolkit';
import type {Feature, FeatureCollection, Geometry} from 'geojson';
import {distanceMetres, type Point} from '../../contract/geo';
import {BLOCKS, centreOf, cornersOf, PARKS, type Plot} from './blocks';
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

const HIGHWAY_KM = 45;

function position(spot: Spot) {
  const {lat, lng} = toPoint(spot);
  return [lng, lat];
}

function feature(kind: string, name: string, geometry: Geometry): Feature {
  return {type: 'Feature', properties: {kind, name}, geometry};
}

const label = (kind: string, spot: Spot, name: string) =>
  feature(kind, name, {type: 'Point', coordinates: position(spot)});

const line = (kind: string, spots: Spot[], name = '') =>
  feature(kind, name, {type: 'LineString', coordinates: spots.map(position)});

const area = (kind: string, spots: Spot[]) =>
  feature(kind, '', {
    type: 'Polygon',
    coordinates: [[...spots, ...spots.slice(0, 1)].map(position)],
  });

/** A straight line of the plan, in steps short enough to bend with it. */
function stretch(from: Spot, to: Spot): Spot[] {
  return range(11).map(step => [
    from[0] + ((to[0] - from[0]) * step) / 10,
    from[1] + ((to[1] - from[1]) * step) / 10,
  ]);
}

function streetsOf(district: District) {
  const at = (along: number, across: number) => spotIn(district, along, across);
  return [
    ...range(1, BLOCKS_ACROSS).map(street => {
      const across = street * BLOCK.depth;
      const spots = stretch(at(0, across), at(DISTRICT_M, across));
      return line('street', spots, streetName(district, street));
    }),
    ...range(1, BLOCKS_ALONG).map(side => {
      const along = side * BLOCK.length;
      return line('street', stretch(at(along, 0), at(along, DISTRICT_M)));
    }),
  ];
}

/** Every district's edges, and the roads that carry on out of town. */
function mainRoads() {
  const edges = DISTRICTS.flatMap(({column, row}) =>
    [0, 1].flatMap(side => [
      {upright: true, road: column + side, from: row},
      {upright: false, road: row + side, from: column},
    ]),
  );
  const highways = range(-HIGHWAY_KM, HIGHWAY_KM).flatMap(from => [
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

function river() {
  const course = range(-HIGHWAY_KM * 1000, 6500, 30).map(east => ({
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
  const fence = cornersOf(park).flatMap((corner, index, corners) =>
    stretch(corners.at(index - 1) ?? corner, corner),
  );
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
    ...DISTRICTS.flatMap(streetsOf),
    ...mainRoads(),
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
