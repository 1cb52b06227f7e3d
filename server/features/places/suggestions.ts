import {keyBy, partition, sortBy, uniqBy} from 'es-toolkit';
import type {Point} from '../../../contract/geo';
import type {Suggestion} from '../../../contract/places';
import type {Database} from '../../db/database';
import type {HouseNumber} from './houseNumbers';
import {identityOf} from './names';
import {findHouses, findStreets, findSuburbs} from './queries';
import type {Reading} from './readings';
import {streetView, suburbView} from './views';

const SUGGESTIONS = 8;
/** Nearer streets of the same name never crowd out this many suburbs. */
const SUBURBS_KEPT = 2;
const STREETS_TRIED_FOR_A_NUMBER = 200;
/** The nearest streets are offered even without the number: the house may be new. */
const STREETS_KEPT_WITHOUT_IT = 2;
/** So few letters match thousands of streets, and those close by are usually enough. */
const VAGUE_LETTERS = 3;
const CLOSE_BY_M = 15_000;

interface Attempt extends Reading {
  match: string;
  origin: Point | null;
}

async function nearestStreets(db: Database, attempt: Attempt, limit: number) {
  const search = {...attempt, limit};
  const vague = attempt.words.join('').length <= VAGUE_LETTERS;
  const closeBy =
    vague && search.origin ? await findStreets(db, search, CLOSE_BY_M) : [];
  return closeBy.length === limit ? closeBy : findStreets(db, search);
}

/** A long street is stored in parts, and only the first of them is kept. */
function shortlist(places: Suggestion[]) {
  return uniqBy(places, ({address, area}) => `${address}, ${area}`).slice(
    0,
    SUGGESTIONS,
  );
}

function bestFirst(places: Suggestion[]) {
  return sortBy(places, [
    place => Number(place.kind !== 'address'),
    place => place.distance_m ?? 0,
  ]);
}

async function suggestHouses(
  db: Database,
  attempt: Attempt,
  number: HouseNumber,
) {
  const streets = await nearestStreets(db, attempt, STREETS_TRIED_FOR_A_NUMBER);
  if (streets.length === 0) {
    return [];
  }
  const ids = streets.map(street => street.id);
  const houses = keyBy(await findHouses(db, ids, number), row => row.street_id);
  const places = streets
    .filter(({id}, rank) => houses[id] || rank < STREETS_KEPT_WITHOUT_IT)
    .slice(0, SUGGESTIONS)
    .map(row =>
      streetView({...row, ...houses[row.id]}, number, attempt.origin),
    );
  return shortlist(bestFirst(places));
}

async function suggestNames(db: Database, attempt: Attempt) {
  const {origin, words} = attempt;
  const typed = identityOf([words.join(' ')]);
  const [streets, suburbs] = await Promise.all([
    nearestStreets(db, attempt, SUGGESTIONS * 2),
    findSuburbs(db, {...attempt, limit: SUGGESTIONS}, typed),
  ]);
  const [kept, spare] = partition(
    suburbs,
    ({exact}, rank) => rank < SUBURBS_KEPT && exact === suburbs[0]?.exact,
  );
  const leading = shortlist([
    ...kept.map(row => suburbView(row, origin)),
    ...streets.map(row => streetView(row, null, origin)),
  ]);
  return shortlist([
    ...bestFirst(leading),
    ...spare.map(row => suburbView(row, origin)),
  ]);
}

export function suggest(db: Database, attempt: Attempt): Promise<Suggestion[]> {
  return attempt.number
    ? suggestHouses(db, attempt, attempt.number)
    : suggestNames(db, attempt);
}
