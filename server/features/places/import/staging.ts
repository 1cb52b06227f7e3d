import {pipeline} from 'node:stream/promises';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import {readHouseNumber} from '../houseNumbers';
import {displayName, identityOf, searchWordsOf} from '../names';
import type {Entry} from './entries';

const CHUNK_CHARACTERS = 32_768;
/** Entries hold no control characters, so one can part their values. */
const SEPARATOR = '\x1f';

// A place is what a row shares with its neighbours: the street and the suburb.
const CREATE_STAGED = `
  create temporary table staged_rows (
    lat float8, lng float8, estimated boolean,
    house text collate "C", unit text collate "C", place text collate "C");
  create temporary table staged_places (
    place text collate "C", region text, postcode text,
    street_key text collate "C", street text, street_words text,
    suburb_key text collate "C", suburb text, suburb_words text);
  create temporary view staged as
    select * from staged_rows join staged_places using (place)`;

function placeOf(entry: Entry) {
  const {street, suburb, region, regionName, postcode, lat, lng} = entry;
  // About 10 km across. It keeps two Main Streets apart when a file names no towns.
  const square = `${Math.floor(lat * 10)},${Math.floor(lng * 10)}`;
  return [street, suburb, region, regionName, postcode, square].join(SEPARATOR);
}

function describePlace({place}: {place: string}) {
  const [
    street = '',
    suburb = '',
    region = '',
    regionName = '',
    postcode = '',
    square,
  ] = place.split(SEPARATOR);
  const keyOf = (name: string, area: string[]) =>
    name && `${identityOf([name, ...area])}|${square}`;
  return {
    place,
    region: region.length > 3 ? displayName(region) : region.toUpperCase(),
    postcode,
    street_key: keyOf(street, [suburb, region, postcode]),
    street: displayName(street),
    street_words: searchWordsOf([street], suburb, [region, postcode]),
    suburb_key: keyOf(suburb, [region]),
    suburb: displayName(suburb),
    suburb_words: searchWordsOf([suburb, postcode], suburb, [
      region,
      regionName,
    ]),
  };
}

async function* copyChunks(entries: AsyncIterable<Entry>) {
  let chunk = '';
  for await (const entry of entries) {
    const {house, unit} = readHouseNumber(entry.number, entry.unit);
    const {lat, lng, estimated} = entry;
    const cells = [lat, lng, estimated, house, unit, placeOf(entry)];
    chunk += `${cells.join('\t').replaceAll('\\', '\\\\')}\n`;
    if (chunk.length >= CHUNK_CHARACTERS) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Works out each place's names and words once, however many rows share it. */
async function describePlaces(client: pg.Client) {
  await client.query(`
    analyze staged_rows;
    declare places cursor for select distinct place from staged_rows`);
  for (;;) {
    const {rows} = await client.query<{place: string}>('fetch 1000 places');
    if (rows.length === 0) {
      return;
    }
    await client.query(
      'insert into staged_places select * from json_populate_recordset(null::staged_places, $1)',
      [JSON.stringify(rows.map(describePlace))],
    );
  }
}

/** Streams the entries into `staged`, which lasts as long as the connection. */
export async function stage(client: pg.Client, entries: AsyncIterable<Entry>) {
  await client.query(CREATE_STAGED);
  await pipeline(
    copyChunks(entries),
    client.query(copyFrom('copy staged_rows from stdin')),
  );
  await describePlaces(client);
  await client.query('analyze staged_places');
}
