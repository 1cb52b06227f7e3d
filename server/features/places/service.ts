import {sortBy, uniqBy} from 'es-toolkit';
import type {Point} from '../../../contract/geo';
import type {PlaceNames, Suggestion} from '../../../contract/places';
import {snapToGrid} from '../../../contract/privacyGrid';
import type {Database} from '../../db/database';
import type {HouseNumber} from './houseNumbers';
import {addressAt, suburbAt} from './lookup';
import {findHouses, findStreets, findSuburbs} from './queries';
import {readingsOf} from './readings';
import {findMendings} from './typos';
import {streetView, suburbView} from './views';
import {matchAsTyped, matchMended} from './words';

const SUGGESTIONS = 8;
/** Nearer streets of the same name never crowd out this many suburbs. */
const SUBURBS_KEPT = 2;

interface Attempt {
  number: HouseNumber | null;
  match: string;
}

/** Ever more forgiving searches for a text. */
async function* attemptsAt(db: Database, text: string): AsyncIterable<Attempt> {
  const readings = readingsOf(text);
  for (const {number, words} of readings) {
    yield {number, match: matchAsTyped(words)};
  }
  for (const {number, words} of readings) {
    const match = matchMended(words, await findMendings(db, words));
    if (match) {
      yield {number, match};
    }
  }
  // The data may lack the town or the country that follows the street.
  const street = /^.*?\p{L}\.?(?=\s*,)/u.exec(text);
  if (street) {
    yield* attemptsAt(db, street[0]);
  }
}

function bestFirst(places: Suggestion[]) {
  return sortBy(places, [
    place => Number(place.kind !== 'address'),
    place => place.distance_m ?? 0,
  ]);
}

async function suggest(
  db: Database,
  {number, match}: Attempt,
  origin: Point | null,
) {
  // A long street is stored in parts, so some rows will merge.
  const search = {match, origin, limit: SUGGESTIONS * 2};
  const [streetRows, suburbRows] = await Promise.all([
    number ? findHouses(db, search, number) : findStreets(db, search),
    number ? [] : findSuburbs(db, search),
  ]);
  const streets = uniqBy(
    streetRows.map(row => streetView(row, number)),
    ({name, area}) => `${name}, ${area}`,
  );
  const suburbs = suburbRows.map(suburbView);
  const chosen = [
    ...suburbs.slice(0, SUBURBS_KEPT),
    ...streets,
    ...suburbs.slice(SUBURBS_KEPT),
  ].slice(0, SUGGESTIONS);
  return uniqBy(bestFirst(chosen), ({address, area}) => `${address}, ${area}`);
}

export async function searchPlaces(
  db: Database,
  text: string,
  origin: Point | null,
): Promise<Suggestion[]> {
  for await (const attempt of attemptsAt(db, text)) {
    const places = await suggest(db, attempt, origin);
    if (places.length > 0) {
      return places;
    }
  }
  return [];
}

export async function namePoint(
  db: Database,
  point: Point,
): Promise<PlaceNames> {
  return {
    address: await addressAt(db, point),
    public_suburb: await suburbAt(db, snapToGrid(point)),
  };
}
