import {minBy} from 'es-toolkit';
import type {Point} from '../../contract/geo';
import {BLOCKS, centreOf} from './blocks';
import {housesOf} from './houses';
import {suburbOf} from './names';
import {metresBetween, toPoint, type Spot} from './plan';

const SEARCH_M = 600;

/** The address and front gate of the house nearest a spot. */
export function placeNear(spot: Spot): Point & {address: string} {
  const houses = BLOCKS.filter(
    block => metresBetween(centreOf(block), spot) < SEARCH_M,
  ).flatMap(housesOf);
  const house = minBy(houses, ({gate}) => metresBetween(gate, spot));
  if (!house) {
    throw new Error(`The town has no house near ${spot}.`);
  }
  const {gate, number, street} = house;
  return {
    ...toPoint(gate),
    address: `${number} ${street}, ${suburbOf(gate).name}`,
  };
}
