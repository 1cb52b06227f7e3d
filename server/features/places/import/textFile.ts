import {createReadStream} from 'node:fs';
import {pipeline, Readable} from 'node:stream';
import {parse, type Info, type Options} from 'csv-parse';
import {StartupError} from '../../../settings';

const LINE_BREAK = /[\r\n]/;
/** Without a limit, a quote left open would draw the rest of the file into memory. */
const LONGEST_ROW_BYTES = 100_000;

/** Drops a byte order mark, and fails on bytes that aren't UTF-8. */
export async function* readText(file: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const chunks: AsyncIterable<Buffer> = createReadStream(file);
  for await (const chunk of chunks) {
    yield decoder.decode(chunk, {stream: true});
  }
  yield decoder.decode();
}

type Layout = Options & {delimiter: string};

function parseRows(
  text: AsyncIterable<string>,
  layout: Layout,
): AsyncIterable<{record: string[]; info: Info}> {
  const parser = parse({
    info: true,
    max_record_size: LONGEST_ROW_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ...layout,
  });
  // A failure of either stream reaches the reader through the parser.
  return pipeline(Readable.from(text), parser, () => {});
}

/** Whether a cell holds whole rows, as against a text of two lines. */
function holdsRows(cells: string[], {delimiter}: Layout) {
  return cells.some(
    cell =>
      LINE_BREAK.test(cell) && cell.split(delimiter).length >= cells.length,
  );
}

/** The rows of a delimited file that hold anything. It fails if the file is damaged. */
export async function* readRows(file: string, layout: Layout) {
  let lastCharacter = '';
  async function* text() {
    for await (const chunk of readText(file)) {
      lastCharacter = chunk.at(-1) ?? lastCharacter;
      yield chunk;
    }
  }

  let last = {line: 0, width: 0, short: false};
  for await (const {record: cells, info} of parseRows(text(), layout)) {
    if (holdsRows(cells, layout)) {
      throw new StartupError(
        `A quote on line ${last.line + 1} isn’t closed, and takes in the rows after it.`,
      );
    }
    last = {
      line: info.lines,
      width: cells.length,
      short: cells.length < last.width,
    };
    yield {cells, line: info.lines};
  }
  // Half a coordinate is still a number, so the row can't tell this itself.
  if (last.short && !LINE_BREAK.test(lastCharacter)) {
    throw new StartupError(
      `It stops partway through line ${last.line}. Download it again, or end that line if it is whole.`,
    );
  }
}
