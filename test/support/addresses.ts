import {withTempFile} from '../../dev/tempFile';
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

/** Puts a file's contents through the real importer. */
export function loadPlaces(server, contents) {
  return withTempFile(contents, file =>
    importPlaces(server.context.settings.DATABASE_URL, file),
  );
}
