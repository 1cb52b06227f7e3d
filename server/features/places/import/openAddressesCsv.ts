import {maxBy} from 'es-toolkit';
import {StartupError} from '../../../settings';
import {toEntry, type Outcome} from './entries';
import {readRows} from './textFile';

const MAIN_COLUMN =
  /(?<=^|[,;\t|])["\s]*?(street|number|lat|lon|geom)[" ]*(?=[,;\t|]|$)/gi;
const DELIMITER = /[,;\t|]/;
const WKT_POINT = /^\s*POINT\s*\(\s*(\S+)\s+([^\s)]+)/i;

const mainColumnsIn = (line: string) => line.match(MAIN_COLUMN)?.length ?? 0;

/** Finds the header, under any title that a spreadsheet put above it. */
export function findCsvHeader(lines: string[]) {
  const header = maxBy(lines, mainColumnsIn) ?? '';
  const delimiter = DELIMITER.exec(header)?.[0];
  return delimiter && mainColumnsIn(header) > 0
    ? {from_line: lines.indexOf(header) + 1, delimiter}
    : null;
}

function readHeader(cells: string[]) {
  const columns = cells.map(cell => cell.trim().toUpperCase());
  const position = columns.includes('GEOM') ? [] : ['LON', 'LAT'];
  const missing = [...position, 'NUMBER', 'STREET'].filter(
    name => !columns.includes(name),
  );
  if (missing.length > 0) {
    throw new StartupError(`Its header has no ${missing.join(' or ')} column.`);
  }
  return columns;
}

function readAddress(columns: string[], cells: string[]) {
  if (cells.slice(columns.length).some(cell => cell.trim())) {
    return 'more cells than the header';
  }
  const cell = (name: string) => cells[columns.indexOf(name)];
  const point = WKT_POINT.exec(cell('GEOM') ?? '');
  return toEntry({
    kind: 'address',
    lng: point?.[1] ?? cell('LON'),
    lat: point?.[2] ?? cell('LAT'),
    number: cell('NUMBER'),
    unit: cell('UNIT'),
    street: cell('STREET'),
    suburb: cell('CITY'),
    region: cell('REGION'),
    postcode: cell('POSTCODE'),
  });
}

export async function* readOpenAddressesCsv(
  file: string,
  header: {from_line: number; delimiter: string},
): AsyncIterable<Outcome> {
  let columns: string[] | undefined;
  for await (const {cells, line} of readRows(file, header)) {
    const entry = columns && readAddress(columns, cells);
    // Files that were joined end to end each have a header, in its own order.
    if (
      !entry ||
      (typeof entry === 'string' && mainColumnsIn(cells.join()) > 2)
    ) {
      columns = readHeader(cells);
    } else {
      yield {line, entry};
    }
  }
}
