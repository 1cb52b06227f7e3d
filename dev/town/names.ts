import {minBy} from 'es-toolkit';
import {metresBetween, type Spot} from './plan';

interface Suburb {
  name: string;
  postcode: string;
  centre: Spot;
}

export const SUBURBS: [Suburb, ...Suburb[]] = [
  {name: 'Wrenmoor', postcode: '2991', centre: [-100, 350]},
  {name: 'Merrin Vale', postcode: '2992', centre: [2700, 2400]},
  {name: 'Boobook', postcode: '2993', centre: [-700, 3000]},
  {name: 'Corrowie', postcode: '2994', centre: [-3300, 600]},
  {name: 'Tarrel Heights', postcode: '2995', centre: [-2800, -2100]},
  {name: 'Pipit Flat', postcode: '2996', centre: [200, -2500]},
  {name: 'Sallowby', postcode: '2997', centre: [2700, -1900]},
  {name: 'Tinmouth', postcode: '2998', centre: [3100, 300]},
];

export function suburbOf(spot: Spot): Suburb {
  return minBy(SUBURBS, suburb => metresBetween(suburb.centre, spot));
}

const words = (text: string) => text.trim().split(/\s+/);

// The lengths share no factor, so counting through both never repeats a pair.
const STARTS = words(`
  Alder Amber Bram Briar Cald Clover Cob Dap Elm Fen Finch Garn Hazel Heath Ivy
  Juni Kest Lin Marl Moss Nettle Oak Orris Plover Quince Rill Rush Sedge Sorrel
  Tansy Teal Thistle Umber Vetch Wattle Whin Yarrow`);
const ENDS = words(`
  bank beck borne brook bury by combe cott croft dale den field ford gate grove
  ham haven hurst leigh low mead mere mont ridge shaw stead stone ton wick`);
const TYPES = words('St St Ave St Lane St Cres Ave St Way Rd');

const cycle = (list: string[], index: number) => list[index % list.length];

export function madeUpName(index: number, type = cycle(TYPES, index)): string {
  return `${cycle(STARTS, index * 5)}${cycle(ENDS, index * 3)} ${type}`;
}
