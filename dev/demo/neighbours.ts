import type {AuthProvider} from '../../contract/account';
import type {Spot} from '../town/plan';

export interface Neighbour {
  /** Their id at the sign-in provider. */
  subject: string;
  name: string;
  provider: AuthProvider;
  home: Spot;
  /** Those who have this are offered on the sign-in sheet. */
  about?: string;
}

const CAST = {
  Maya: {
    provider: 'apple',
    home: [-240, -210],
    about: 'Gives a lot away. Start here',
  },
  Tom: {
    provider: 'apple',
    home: [330, 110],
    about: 'Is collecting Maya’s bike',
  },
  Priya: {
    provider: 'apple',
    home: [560, -210],
    about: 'Has Pro, with alerts and saved filters',
  },
  Leo: {
    provider: 'google',
    home: [180, -110],
    about: 'Is holding a garage sale',
  },
  Noah: {
    provider: 'google',
    home: [70, 90],
    about: 'Has more lemons than he can use',
  },
  Isla: {
    provider: 'google',
    home: [-520, 710],
    about: 'Runs the street library',
  },
  Grace: {provider: 'apple', home: [-1350, 10]},
  Omar: {provider: 'google', home: [2350, 2150]},
  Mei: {provider: 'apple', home: [450, -1750]},
  Walter: {provider: 'google', home: [-800, 2300]},
  Zara: {provider: 'apple', home: [3050, 350]},
  Hamish: {provider: 'google', home: [-2900, -1900]},
} satisfies Record<string, Omit<Neighbour, 'subject' | 'name'>>;

export type NeighbourName = keyof typeof CAST;

export function neighbourNamed(name: NeighbourName): Neighbour {
  return {...CAST[name], name, subject: name.toLowerCase()};
}

export const NEIGHBOUR_NAMES = Object.keys(CAST) as NeighbourName[];

export const TEST_NEIGHBOURS = NEIGHBOUR_NAMES.map(neighbourNamed).filter(
  neighbour => neighbour.about,
);
