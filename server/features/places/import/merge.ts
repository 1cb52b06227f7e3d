import type pg from 'pg';
import {SUBURB_REACH_M} from '../lookup';
import {SHORTEST_MENDED_WORD} from '../typos';
import {NAME_MARK} from '../words';

export type Added = Record<'addresses' | 'streets' | 'suburbs', number>;

// One of the rows' own points: an average may fall off a street that bends.
const MIDDLE = `
  (array_agg(lat order by lat, lng))[(count(*) + 1) / 2],
  (array_agg(lng order by lat, lng))[(count(*) + 1) / 2]`;

const MERGE_SUBURBS = `
  insert into suburbs (key, name, region, words, estimated, row_count, lat, lng)
  select suburb_key, max(suburb), max(region),
    array_to_tsvector(string_to_array(string_agg(distinct suburb_words, ' '), ' ')),
    bool_and(estimated), count(*), ${MIDDLE}
  from staged where suburb_key <> '' group by suburb_key
  on conflict (key) do update set words = suburbs.words || excluded.words
    where suburbs.words <> suburbs.words || excluded.words`;

const MERGE_STREETS = `
  insert into streets (key, name, suburb, region, postcode, words, lat, lng)
  select street_key, max(street), max(suburb), max(region), max(postcode),
    array_to_tsvector(string_to_array(max(street_words), ' ')), ${MIDDLE}
  from staged where street_key <> '' group by street_key
  on conflict (key) do nothing`;

const MERGE_ADDRESSES = `
  insert into addresses (street_id, house, unit, lat, lng)
  select distinct on (id, house, unit) id, house, unit, staged.lat, staged.lng
  from staged join streets on key = street_key
  order by id, house, unit, staged.lat, staged.lng
  on conflict (street_id, house, unit) do update set lat = excluded.lat, lng = excluded.lng
    where (addresses.lat, addresses.lng) <> (excluded.lat, excluded.lng)`;

// The index measures in degrees, so its nearest few are ranked again in metres.
const GIVE_STREETS_A_SUBURB = `
  update streets set suburb = nearest.name, words = streets.words || array_to_tsvector(array(
    select word from unnest(tsvector_to_array(nearest.words)) word
    where not starts_with(word, '${NAME_MARK}')))
  from streets bare, lateral (
    select name, words, distance_m(bare.lat, bare.lng, lat, lng) as metres
    from (
      select * from suburbs
      order by point(lng, lat) <-> point(bare.lng, bare.lat) limit 8
    ) few order by estimated, metres limit 1
  ) nearest
  where bare.suburb = '' and streets.id = bare.id and metres <= ${SUBURB_REACH_M}`;

const ADD_WORD_VARIANTS = `
  insert into place_word_variants (variant, word)
  select distinct overlay(word placing '' from at for 1), word
  from ts_stat('select words from streets union all select words from suburbs') known,
    generate_series(1, length(word) + 1) at
  where length(word) >= ${SHORTEST_MENDED_WORD} and word !~ '[0-9${NAME_MARK}]'
    and not exists (
      select from place_word_variants listed
      where listed.variant = known.word and listed.word = known.word)`;

/** Moves what is staged into the address tables. An address that moved gets its new point. */
export async function mergeStaged(client: pg.Client): Promise<Added> {
  async function countAdded(upsert: string) {
    // Only a row that was inserted, not updated, has no `xmax`.
    const {rows} = await client.query<{count: number}>(`
      with written as (${upsert} returning xmax = 0 as added)
      select count(*)::int from written where added`);
    return rows[0]?.count ?? 0;
  }

  const suburbs = await countAdded(MERGE_SUBURBS);
  const streets = await countAdded(MERGE_STREETS);
  await client.query('analyze suburbs, streets');
  const addresses = await countAdded(MERGE_ADDRESSES);
  await client.query(GIVE_STREETS_A_SUBURB);
  await client.query(ADD_WORD_VARIANTS);
  await client.query('analyze addresses, place_word_variants');
  return {addresses, streets, suburbs};
}
