import {createReadStream} from 'node:fs';
import {pipeline, Readable} from 'node:stream';
import {parse, type Info, type Options} from 'csv-parse';

/** Drops a byte order mark, and fails on bytes that aren't UTF-8. */
export async function* readText(file: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const chunks: AsyncIterable<Buffer> = createReadStream(file);
  for await (const chunk of chunks) {
    yield decoder.decode(chunk, {stream: true});
  }
  yield decoder.decode();
}

/** The rows of a delimited file that hold anything. */
export async function* readRows(file: string, options: Options) {
  const parser = parse({
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ...options,
  });
  // A failure of either stream reaches the loop below through the parser.
  const records: AsyncIterable<{record: string[]; info: Info}> = pipeline(
    Readable.from(readText(file)),
    parser,
    () => {},
  );
  for await (const {record, info} of records) {
    yield {cells: record, line: info.lines};
  }
}
