import {toEntry, type Outcome} from './entries';
import {readRows} from './textFile';

const ESTIMATED = '1';

/** A country code, then at least the ten columns up to the longitude. */
export function isGeoNamesRow(line: string): boolean {
  return /^[A-Z]{2}(\t[^\t]*){10}/.test(line);
}

export async function* readGeoNames(file: string): AsyncIterable<Outcome> {
  const rows = readRows(file, {delimiter: '\t', quote: false});
  for await (const {cells, line} of rows) {
    const [, postcode, suburb, state, stateCode = ''] = cells;
    const [lat, lng, accuracy] = cells.slice(9);
    const entry = toEntry({
      kind: 'suburb',
      suburb,
      postcode,
      // Some countries number their states, which tells a reader nothing.
      region: /^[A-Z]+$/.test(stateCode) ? stateCode : state,
      regionName: state,
      lat,
      lng,
      estimated: accuracy === ESTIMATED,
    });
    yield {line, entry};
  }
}
