import pg from 'pg';
import {migrate} from '../../../db/migrate';
import {StartupError} from '../../../settings';
import type {Outcome} from './entries';
import {openPlacesFile} from './formats';
import {mergeStaged} from './merge';
import {
  counted,
  describeSkipped,
  type ImportReport,
  type Tally,
} from './report';
import {stage} from './staging';

type OnProgress = (message: string) => void;

const IMPORT_LOCK = 5372_3464;
const PROGRESS_ROWS = 100_000;

async function* usableEntries(
  outcomes: AsyncIterable<Outcome>,
  tally: Tally,
  onProgress?: OnProgress,
) {
  for await (const {line, entry} of outcomes) {
    tally.read += 1;
    if (typeof entry === 'string') {
      const {count = 0, firstLine = line} = tally.skipped.get(entry) ?? {};
      tally.skipped.set(entry, {count: count + 1, firstLine});
    } else {
      tally.loaded += 1;
      yield entry;
    }
    if (tally.read % PROGRESS_ROWS === 0) {
      onProgress?.(`Read ${counted(tally.read, 'row')}…`);
    }
  }
}

/** Loads an OpenAddresses or GeoNames file as a stream: all of it, or nothing. */
export async function importPlaces(
  databaseUrl: string,
  file: string,
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const outcomes = await openPlacesFile(file);
  await migrate(databaseUrl);
  const tally: Tally = {read: 0, loaded: 0, skipped: new Map()};
  const client = new pg.Client(databaseUrl);
  // A lost connection also fails the query under way, which reports it.
  client.on('error', () => {});
  await client.connect();
  try {
    await client.query(`
      begin; set local work_mem = '64MB'; set local jit = off;
      select pg_advisory_xact_lock(${IMPORT_LOCK})`);
    await stage(client, usableEntries(outcomes, tally, onProgress));
    if (tally.loaded === 0) {
      const lines = ['It has no usable rows.', ...describeSkipped(tally)];
      throw new StartupError(lines.join('\n'));
    }
    onProgress?.(`Indexing ${counted(tally.loaded, 'row')}…`);
    const added = await mergeStaged(client);
    await client.query('commit');
    return {...tally, added};
  } finally {
    // This rolls back whatever wasn't committed.
    await client.end();
  }
}
