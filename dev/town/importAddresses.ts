import {importPlaces} from '../../server/features/places/import/importPlaces';
import {withTempFile} from '../tempFile';
import {BLOCKS, centreOf} from './blocks';
import {housesOf, type House} from './houses';
import {suburbOf} from './names';
import {toPoint} from './plan';

const OPEN_ADDRESSES_HEADER = 'LON,LAT,NUMBER,STREET,CITY,REGION,POSTCODE';

function rowOf({gate, number, street}: House) {
  const {lat, lng} = toPoint(gate);
  const {name, postcode} = suburbOf(gate);
  return [lng, lat, number, street, name, 'NSW', postcode].join(',');
}

/** Gives the real importer the town's addresses, or only those so near the crossroads. */
export async function importTownAddresses(
  databaseUrl: string,
  withinM = Infinity,
): Promise<void> {
  const rows = BLOCKS.filter(block => Math.hypot(...centreOf(block)) < withinM)
    .flatMap(housesOf)
    .map(rowOf);
  const csv = [OPEN_ADDRESSES_HEADER, ...rows].join('\n');
  await withTempFile(csv, file => importPlaces(databaseUrl, file));
}
