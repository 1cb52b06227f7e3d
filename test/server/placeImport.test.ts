import {range} from 'es-toolkit';
import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import sql from 'sql-template-tag';
import {beforeEach, expect, it} from 'vitest';
import {withTempFile} from '../../dev/tempFile';
import {describeImport} from '../../server/features/places/import/report';
import {addressCsv, geoNamesRow, loadPlaces} from '../support/addresses';
import {serverPerFile} from '../support/serverPerFile';

const {server, db} = await serverPerFile();
const load = contents => loadPlaces(server, contents);

beforeEach(async () => {
  await db.run(sql`delete from streets; delete from suburbs`);
});

function stored() {
  return db.rows<{house: string}>(sql`
    select house, name, suburb, addresses.lat, addresses.lng
    from addresses join streets on id = street_id order by house, addresses.lat`);
}

async function runImporter(file, DATABASE_URL) {
  const command = ['--import', 'tsx', 'server/importPlaces.ts', file];
  const env = {PGPASSWORD: process.env.PGPASSWORD, DATABASE_URL};
  return promisify(execFile)(process.execPath, command, {env}).catch(
    failure => failure,
  );
}

const HEADER = 'LON,LAT,NUMBER,STREET,CITY\n';
const CLEAN = `${HEADER}144.5,-37.25,12,CAFÉ LANE,WRENMOOR\n`;
const CAFE_LANE = {
  house: '12',
  name: 'Café Lane',
  suburb: 'Wrenmoor',
  lat: -37.25,
  lng: 144.5,
};
const FEATURE = JSON.stringify({
  type: 'Feature',
  properties: {number: 12, street: 'Café Lane', city: 'Wrenmoor', unit: null},
  geometry: {type: 'Point', coordinates: [144.5, -37.25]},
});

it.each(
  Object.entries({
    'a clean CSV': CLEAN,
    'a spreadsheet’s CSV':
      '\uFEFFlon;lat;number;street;city\r\n;;;;\r\n\r\n144,5;-37,25;12;Café Lane;Wrenmoor\r\n;;;;\r\n',
    'a title above the header': `Council "addresses", 2027\n\n${CLEAN}`,
    'a title that names a column': `By number, street, suburb\n${CLEAN}`,
    'other columns, quotes and spaces':
      '"HASH","City", Street ,NUMBER,LAT,LON\n"a,b",Wrenmoor," Café\u00a0 Lane ",12,-37.25,144.5',
    tabs: CLEAN.replaceAll(',', '\t'),
    'a GEOM column':
      'GEOM,NUMBER,STREET,CITY\nPOINT (144.5 -37.25),12,Café Lane,Wrenmoor\n',
    'GeoJSON lines': `\uFEFF${FEATURE}\r\n\r\n`,
  }),
)('it reads %s', async (_form, contents) => {
  expect(await load(contents)).toMatchObject({read: 1, loaded: 1});
  expect(await stored()).toEqual([CAFE_LANE]);
});

it('a spreadsheet’s number formats are undone, and other numbers kept', async () => {
  const numbers = ['7.0', '"14,824"', '2.000', '12 1/2', '12.5'];
  await load(HEADER + numbers.map(n => `144,-37,${n},Elm Rd\n`).join(''));
  expect((await stored()).map(({house}) => house)).toEqual([
    '12 1/2',
    '12.5',
    '14824',
    '2000',
    '7',
  ]);
});

it('a house number that a spreadsheet made into a date is skipped, and named', async () => {
  const dates = ['Mar-27', '1-Dec', '1/12/2027', '01.12.2027', '2027-12-01'];
  const numbers = [...dates, '1-12', '3/27', '10/12-1400'];
  const report = await load(
    HEADER + numbers.map(n => `144,-37,${n},Elm Rd\n`).join(''),
  );
  expect(describeImport(report)).toContain(
    'Skipped 5 rows with a house number that a spreadsheet made into a date (first on line 2).',
  );
  expect(report.loaded).toBe(3);
});

it('files joined end to end are each read by their own header', async () => {
  const other = '\uFEFFLON,LAT,HASH,NUMBER,STREET\n144,-37,9f3c,7,Elm Rd\n';
  expect(await load(CLEAN + other)).toMatchObject({read: 2, loaded: 2});
  expect(await stored()).toMatchObject([
    CAFE_LANE,
    {house: '7', name: 'Elm Rd'},
  ]);
});

const TARN = geoNamesRow({suburb: 'Tarn', lat: -37.25, lng: 144.5});

it.each(
  Object.entries({
    'as published': TARN,
    'with semicolons': TARN.replaceAll('\t', ';').replaceAll('.', ','),
    quoted: TARN.replace(/[^\t\n]+/g, '"$&"'),
  }),
)('it reads GeoNames %s', async (_form, contents) => {
  await load(contents);
  expect(
    await db.rows(sql`select name, region, lat, lng from suburbs`),
  ).toEqual([{name: 'Tarn', region: 'VIC', lat: -37.25, lng: 144.5}]);
});

it('it counts what it skipped, and says why and where', async () => {
  const report = await load(
    `${CLEAN},,1,Elm Rd\n0,0,1,Elm Rd\n-37,144,1,Elm Rd\n144,-37,NULL,Elm Rd\n144,-37,,Elm Rd\n144,-37,1,unavailable\n144,-37,1,Elm Rd,The Mews,Tarn\n144,-37,1,${'a'.repeat(101)}\n`,
  );
  expect(describeImport(report).split('\n')).toEqual([
    'Loaded 1 of 9 rows, and skipped 8.',
    'Skipped 1 row with no coordinates (first on line 3).',
    'Skipped 1 row with coordinates of 0, 0 (first on line 4).',
    'Skipped 1 row with coordinates that aren’t a latitude and a longitude (first on line 5).',
    'Skipped 2 rows with no house number (first on line 6).',
    'Skipped 1 row with no street (first on line 8).',
    'Skipped 1 row with more cells than the header (first on line 9).',
    'Skipped 1 row with a value over 100 characters (first on line 10).',
    'New: 1 address, 1 street and 1 suburb.',
  ]);
});

it('a second run adds nothing, even at the same time, and a moved house moves', async () => {
  const reports = await Promise.all([load(CLEAN), load(FEATURE)]);
  expect(reports.map(({added}) => added.addresses).sort()).toEqual([0, 1]);
  const {added} = await load(CLEAN.replace('144.5', '144.501'));
  expect(added).toEqual({addresses: 0, streets: 0, suburbs: 0});
  expect(await stored()).toEqual([{...CAFE_LANE, lng: 144.501}]);
});

it('the same address in two unnamed towns stays two', async () => {
  await load(`${HEADER}144,-37,1,Main \\N St\n146,-35,1,Main \\N St\n`);
  expect(await stored()).toMatchObject([
    {name: 'Main \\N St', lng: 144},
    {name: 'Main \\N St', lng: 146},
  ]);
});

const MANY = addressCsv(
  range(4000).map(number => ({number, street: 'Long Rd', lat: -37, lng: 144})),
);

it.each([
  [/empty/, ''],
  [/isn’t OpenAddresses CSV/, 'name,price\nchair,5\n'],
  [/no LON or NUMBER column/, 'LAT,STREET\n-37,Elm Rd\n'],
  [/no usable rows.*\n.*0, 0/, `${HEADER}0,0,1,Elm Rd\n`],
  [/Line 2 isn’t a whole GeoJSON/, `${FEATURE}\n${FEATURE.slice(0, 40)}`],
  [
    /one FeatureCollection/,
    `{"type":"FeatureCollection","features":[${FEATURE}]}`,
  ],
  [/stops partway through line 3/, `${CLEAN}144,-37,1,El`],
  [/stops partway through line 2/, TARN + TARN.slice(0, TARN.indexOf('4.5'))],
  [
    /quote on line 3 isn’t closed/,
    `${CLEAN}144,-37,1,"Elm Rd,Tarn\n144,-37,2,"Elm Rd",Tarn\n`,
  ],
  [/Quote Not Closed.*line 4002/, `${MANY}144,-37,1,"Elm`],
  [/not valid for encoding/, Buffer.from(`${MANY}144,-37,1,Café Rd`, 'latin1')],
])('a bad file fails with %s and changes nothing', async (cause, contents) => {
  await load(CLEAN);
  await expect(load(contents)).rejects.toThrow(cause);
  expect(await stored()).toEqual([CAFE_LANE]);
});

it('the command needs only DATABASE_URL, and a failure exits with its cause', async () => {
  const {DATABASE_URL} = server.context.settings;
  const [loaded, missing] = await Promise.all([
    withTempFile(CLEAN, file => runImporter(file, DATABASE_URL)),
    runImporter('nowhere.csv', DATABASE_URL),
  ]);
  expect(loaded.stdout).toBe(
    'Loaded 1 of 1 row, and skipped 0.\nNew: 1 address, 1 street and 1 suburb.\n',
  );
  expect(missing.code).toBe(1);
  expect(missing.stderr).toContain(
    'Nothing was imported from nowhere.csv. There is no such file.',
  );
});
