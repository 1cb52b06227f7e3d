import {StartupError} from '../../../settings';
import {toEntry, type Outcome} from './entries';
import {readRows} from './textFile';

const HEADER = /(^|[,;\t|])[" ]*(street|number|lat|lon)[" ]*([,;\t|])/i;
const WKT_POINT = /^\s*POINT\s*\(\s*(\S+)\s+([^\s)]+)/i;

/** Finds the header, under any title that a spreadsheet put above it. */
export function findCsvHeader(lines: string[]) {
  const index = lines.findIndex(line => HEADER.test(line));
  const delimiter = HEADER.exec(lines[index] ?? '')?.[3];
  return delimiter ? {from_line: index + 1, delimiter} : null;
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
    if (columns) {
      yield {line, entry: readAddress(columns, cells)};
    } else {
      columns = readHeader(cells);
    }
  }
}
