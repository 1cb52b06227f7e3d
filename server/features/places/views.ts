import {compact} from 'es-toolkit';
import {distanceMetres, type Point} from '../../../contract/geo';
import type {Suggestion} from '../../../contract/places';
import type {HouseNumber} from './houseNumbers';
import type {HouseRow, StreetRow, SuburbRow} from './queries';

type StreetOrHouse = StreetRow & Partial<HouseRow>;

export function addressLine(name: string, area: string): string {
  return compact([name, area]).join(', ');
}

function position({lat, lng}: Point, origin: Point | null) {
  const distance_m = origin && Math.round(distanceMetres(origin, {lat, lng}));
  return {lat, lng, distance_m};
}

/** Keeps a typed unit or number that the data lacks, but not the 8 of "8 Mile Rd". */
function numberOn(row: StreetOrHouse, typed: HouseNumber | null) {
  if (!typed || (!row.house && row.name.split(' ').includes(typed.house))) {
    return '';
  }
  return compact([typed.unit, row.house ?? typed.house]).join('/');
}

export function streetView(
  row: StreetOrHouse,
  typed: HouseNumber | null,
  origin: Point | null,
): Suggestion {
  const numbered = compact([numberOn(row, typed), row.name]).join(' ');
  return {
    kind: row.house ? 'address' : 'street',
    name: row.house ? numbered : row.name,
    area: compact([row.suburb, row.region, row.postcode]).join(' '),
    address: addressLine(numbered, row.suburb),
    ...position(row, origin),
  };
}

export function suburbView(row: SuburbRow, origin: Point | null): Suggestion {
  return {
    kind: 'suburb',
    name: row.name,
    area: row.region,
    address: row.name,
    ...position(row, origin),
  };
}
