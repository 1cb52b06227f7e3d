import {pipeline} from 'node:stream/promises';
import {LRUCache} from 'lru-cache';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import {readHouseNumber} from '../houseNumbers';
import type {Entry} from './entries';
import {displayName, identityOf, searchWordsOf} from './names';

const CHUNK_CHARACTERS = 32_768;

const CREATE_STAGED = `
  create temporary table staged (
    lat float8, lng float8, estimated boolean,
    house text collate "C", unit text collate "C",
    street_key text collate "C", street text, street_words text,
    suburb_key text collate "C", suburb text, suburb_words text,
    region text, postcode text
  ) on commit drop`;

/** Entries hold no control characters, which leaves COPY only the backslash to escape. */
function copyCells(cells: unknown[]) {
  return cells.join('\t').replaceAll('\\', '\\\\');
}

/**
 * A square of about 10 km. It is part of each key, which keeps two Main Streets
 * apart when the file names no town for either.
 */
function squareOf({lat, lng}: Entry) {
  return `${Math.floor(lat * 10)},${Math.floor(lng * 10)}`;
}

function placeCells(entry: Entry) {
  const {street, suburb, region, regionName, postcode} = entry;
  const keyOf = (name: string, area: string[]) =>
    name && `${identityOf([name, ...area])}|${squareOf(entry)}`;
  return copyCells([
    keyOf(street, [suburb, region, postcode]),
    displayName(street),
    searchWordsOf([street], [suburb, region, postcode]),
    keyOf(suburb, [region]),
    displayName(suburb),
    searchWordsOf([suburb, postcode], [region, regionName]),
    region.length > 3 ? displayName(region) : region.toUpperCase(),
    postcode,
  ]);
}

async function* copyChunks(entries: AsyncIterable<Entry>) {
  const recentPlaces = new LRUCache<string, string, Entry>({
    max: 5000,
    memoMethod: (_key, _stale, {context}) => placeCells(context),
  });
  let chunk = '';
  for await (const entry of entries) {
    const {lat, lng, estimated, street, suburb, region, postcode} = entry;
    const {house, unit} = readHouseNumber(entry.number, entry.unit);
    const place = recentPlaces.memo(
      [street, suburb, region, postcode, squareOf(entry)].join('\t'),
      {context: entry},
    );
    chunk += `${copyCells([lat, lng, estimated, house, unit])}\t${place}\n`;
    if (chunk.length >= CHUNK_CHARACTERS) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Streams the entries into the table `staged`, which lasts for the transaction. */
export async function stage(client: pg.Client, entries: AsyncIterable<Entry>) {
  await client.query(CREATE_STAGED);
  await pipeline(
    copyChunks(entries),
    client.query(copyFrom('copy staged from stdin')),
  );
  await client.query('analyze staged');
}
