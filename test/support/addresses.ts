import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {importPlaces} from '../../server/features/places/import/importPlaces';

const COLUMNS = {
  LON: 'lng',
  LAT: 'lat',
  NUMBER: 'number',
  STREET: 'street',
  UNIT: 'unit',
  CITY: 'suburb',
  REGION: 'region',
  POSTCODE: 'postcode',
};

/** OpenAddresses CSV for rows like `{lat, lng, number, street, suburb}`. */
export function addressCsv(addresses) {
  const rows = addresses.map(address =>
    Object.values(COLUMNS).map(field => address[field]),
  );
  return [Object.keys(COLUMNS), ...rows].map(row => `${row}\n`).join('');
}

export function geoNamesRow({
  suburb,
  lat,
  lng,
  postcode = '3999',
  state = ['Victoria', 'VIC'],
  accuracy = 4,
}) {
  const unused = ['', '', '', ''];
  const cells = ['AU', postcode, suburb, ...state, ...unused, lat, lng];
  return `${[...cells, accuracy].join('\t')}\n`;
}

export async function withFile(contents, steps) {
  const folder = await mkdtemp(path.join(tmpdir(), 'kerbfind-places-'));
  try {
    await writeFile(path.join(folder, 'places'), contents);
    return await steps(path.join(folder, 'places'));
  } finally {
    await rm(folder, {recursive: true});
  }
}

/** Puts a file's contents through the real importer. */
export function loadPlaces(server, contents) {
  return withFile(contents, file =>
    importPlaces(server.context.settings.DATABASE_URL, file),
  );
}
