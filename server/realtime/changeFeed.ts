import pRetry from 'p-retry';
import pg from 'pg';
import type {Logger} from 'pino';

/** The columns that a table's `announce_change` trigger names. */
export interface Change<Columns> {
  /** Null for an insert. */
  before: Columns | null;
  /** Null for a delete. */
  after: Columns | null;
  /** `after`, or `before` for a delete. */
  row: Columns;
}

type Announcement = Omit<Change<unknown>, 'row'> & {table: string};

/** Committed changes from every process, and from the moderator's console. */
export class ChangeFeed {
  private readonly listeners: ((batch: Announcement[]) => Promise<void>)[] = [];
  private readonly stopped = new AbortController();
  private readonly waiting: Announcement[] = [];
  private delivering?: Promise<void>;
  private client?: pg.Client;

  /** `onGap` is called once changes flow again after some may have been missed. */
  constructor(
    private readonly connectionString: string,
    private readonly log: Logger,
    private readonly onGap: () => void,
  ) {}

  /** Listeners get batches in commit order, and take turns in the order added. */
  on<Columns>(
    table: string,
    listener: (changes: Change<Columns>[]) => Promise<void>,
  ): void {
    this.listeners.push(async batch => {
      const changes = batch
        .filter(change => change.table === table)
        .map(({before, after}) => ({before, after, row: after ?? before}));
      if (changes.length > 0) {
        await listener(changes as Change<Columns>[]);
      }
    });
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.connectionString,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
    });
    this.client = client;
    client.on('error', err => this.log.warn({err}, 'Lost the change feed'));
    client.on('notification', ({payload = ''}) => {
      this.waiting.push(JSON.parse(payload));
      this.delivering ??= this.deliver();
    });
    await client.connect();
    await client.query('listen changes');
    client.once('end', () => this.restart());
  }

  async stop(): Promise<void> {
    this.stopped.abort();
    await this.client?.end();
    await this.delivering;
  }

  private restart() {
    if (this.stopped.signal.aborted) {
      return;
    }
    pRetry(() => this.start(), {
      forever: true,
      minTimeout: 100,
      maxTimeout: 2000,
      signal: this.stopped.signal,
    }).then(this.onGap, () => this.log.debug('The change feed has stopped'));
  }

  private async deliver() {
    while (this.waiting.length > 0) {
      const batch = this.waiting.splice(0);
      for (const listener of this.listeners) {
        await listener(batch).catch((err: unknown) => {
          this.log.error({err}, 'A change was not delivered');
          this.onGap();
        });
      }
    }
    this.delivering = undefined;
  }
}
