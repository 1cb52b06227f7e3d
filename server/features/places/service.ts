import type {Point} from '../../../contract/geo';
import type {PlaceNames, Suggestion} from '../../../contract/places';
import {snapToGrid} from '../../../contract/privacyGrid';
import type {Database} from '../../db/database';
import {addressAt, suburbAt} from './lookup';
import {cutAfterStreet, readingsOf, type Reading} from './readings';
import {suggest} from './suggestions';
import {findMendings} from './typos';
import {matchAsTyped, matchMended} from './words';

/** Ever more forgiving searches for a text. */
async function* attemptsAt(
  db: Database,
  text: string,
): AsyncIterable<Reading & {match: string}> {
  const readings = readingsOf(text);
  for (const {number, words} of readings) {
    yield {number, words, match: matchAsTyped(words)};
  }
  for (const {number, words} of readings) {
    const match = matchMended(words, await findMendings(db, words));
    if (match) {
      yield {number, words, match};
    }
  }
  // The data may lack the town or the country that follows the street.
  const street = cutAfterStreet(text);
  if (street) {
    yield* attemptsAt(db, street);
  }
}

export async function searchPlaces(
  db: Database,
  text: string,
  origin: Point | null,
): Promise<Suggestion[]> {
  for await (const attempt of attemptsAt(db, text)) {
    const places = await suggest(db, {...attempt, origin});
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
