import {toEntry, type Outcome} from './entries';
import {readRows} from './textFile';

const ESTIMATED = '1';

// A country code, then at least the ten columns up to the longitude.
const ROW = /^("?)[A-Z]{2}\1([\t,;])(?:.*?\2){9}/;

interface Layout {
  delimiter: string;
  quote: boolean;
}

/** GeoNames uses tabs and never quotes, but a spreadsheet may have saved the file again. */
export function findGeoNamesLayout(lines: string[]): Layout | null {
  const [, quote, delimiter] =
    lines.find(line => ROW.test(line))?.match(ROW) ?? [];
  return delimiter ? {delimiter, quote: !!quote || delimiter !== '\t'} : null;
}

export async function* readGeoNames(
  file: string,
  layout: Layout,
): AsyncIterable<Outcome> {
  for await (const {cells, line} of readRows(file, layout)) {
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
