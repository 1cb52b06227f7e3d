import {compact} from 'es-toolkit';
import type {Suggestion} from '../../../contract/places';
import type {HouseNumber} from './houseNumbers';
import type {StreetRow, SuburbRow} from './queries';

export function addressLine(name: string, area: string): string {
  return compact([name, area]).join(', ');
}

function position({lat, lng, distance_m}: SuburbRow) {
  return {lat, lng, distance_m: distance_m && Math.round(distance_m)};
}

/** Keeps a typed unit or number that the data lacks, but not the 8 of "8 Mile Rd". */
function numberOn(row: StreetRow, typed: HouseNumber | null) {
  if (!typed || (!row.house && row.name.split(' ').includes(typed.house))) {
    return '';
  }
  return compact([typed.unit, row.house ?? typed.house]).join('/');
}

export function streetView(
  row: StreetRow,
  typed: HouseNumber | null,
): Suggestion {
  const numbered = compact([numberOn(row, typed), row.name]).join(' ');
  return {
    kind: row.house ? 'address' : 'street',
    name: row.house ? numbered : row.name,
    area: compact([row.suburb, row.region, row.postcode]).join(' '),
    address: addressLine(numbered, row.suburb),
    ...position(row),
  };
}

export function suburbView(row: SuburbRow): Suggestion {
  return {
    kind: 'suburb',
    name: row.name,
    area: row.region,
    address: row.name,
    ...position(row),
  };
}
