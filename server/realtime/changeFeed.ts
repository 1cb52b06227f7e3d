import pLimit from 'p-limit';
import pRetry from 'p-retry';
import pg from 'pg';
import type {Logger} from 'pino';
import {unavailable} from '../problem';

const TIMEOUT_MS = 5000;
/** A bulk update is delivered in parts, so that requests are served in between. */
const MOST_IN_A_BATCH = 200;

/** The columns that a table's `announce_change` trigger names. */
export interface Change<Columns> {
  /** Null for an insert. */
  before: Columns | null;
  /** Null for a delete. */
  after: Columns | null;
  /** `after`, or `before` for a delete. */
  row: Columns;
  /** The number of the latest change to an item, this one included. */
  revision: number;
}

type Announcement = Change<unknown> & {table: string};

/** Committed changes from every process, and from the moderator's console. */
export class ChangeFeed {
  /** The number of the latest change to an item that has arrived. */
  revision = 0;

  private readonly mirrors: ((change: Announcement) => void)[] = [];
  private readonly listeners: ((batch: Announcement[]) => Promise<void>)[] = [];
  private readonly gapListeners: (() => void)[] = [];
  private readonly stopped = new AbortController();
  private readonly waiting: Announcement[] = [];
  private readonly oneTripAtATime = pLimit(1);
  private nextTrip?: Promise<void>;
  private delivering?: Promise<void>;
  private client?: pg.Client;

  constructor(
    private readonly connectionString: string,
    private readonly log: Logger,
  ) {}

  /** Listeners get batches in commit order, and take turns in the order added. */
  on<Columns>(
    table: string,
    listener: (changes: Change<Columns>[]) => Promise<void>,
  ): void {
    this.listeners.push(async batch => {
      const changes = batch.filter(change => change.table === table);
      if (changes.length > 0) {
        await listener(changes as Change<Columns>[]);
      }
    });
  }

  /** For a cache: `apply` gets each change as it arrives, ahead of every listener. */
  mirror<Columns>(table: string, apply: (change: Change<Columns>) => void) {
    this.mirrors.push(change => {
      if (change.table === table) {
        apply(change as Change<Columns>);
      }
    });
  }

  /** `listener` is called when changes may have been missed, before more flow. */
  onGap(listener: () => void): void {
    this.gapListeners.push(listener);
  }

  /**
   * Resolves once the mirrors hold all that was committed before the call, because
   * PostgreSQL sends waiting notifications ahead of an answer. Callers share a trip.
   */
  caughtUp(): Promise<void> {
    this.nextTrip ??= this.oneTripAtATime(async () => {
      this.nextTrip = undefined;
      const {client} = this;
      if (!client) {
        throw unavailable('Kerbfind', new Error('The change feed is down'));
      }
      await client.query('').catch(async (error: unknown) => {
        await client.end();
        throw unavailable('Kerbfind', error);
      });
    });
    return this.nextTrip;
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.connectionString,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      keepAlive: true,
      application_name: 'kerbfind changes',
    });
    client.on('error', err => this.log.warn({err}, 'Lost the change feed'));
    client.on('notification', ({payload = ''}) => this.receive(payload));
    await client.connect();
    await client.query('listen changes');
    if (this.stopped.signal.aborted) {
      return client.end();
    }
    client.once('end', () => this.restart());
    this.reportGap();
    this.client = client;
  }

  async stop(): Promise<void> {
    this.stopped.abort();
    await this.client?.end();
    await this.delivering;
  }

  private restart() {
    this.client = undefined;
    if (!this.stopped.signal.aborted) {
      pRetry(() => this.start(), {
        forever: true,
        minTimeout: 100,
        maxTimeout: 2000,
        signal: this.stopped.signal,
      }).catch(() => this.log.debug('The change feed has stopped'));
    }
  }

  private reportGap() {
    this.gapListeners.forEach(listener => listener());
  }

  private receive(payload: string) {
    const {
      table,
      before,
      after,
      revision = this.revision,
    } = JSON.parse(payload);
    const change = {table, before, after, row: after ?? before, revision};
    this.revision = revision;
    this.mirrors.forEach(apply => apply(change));
    this.waiting.push(change);
    this.delivering ??= this.deliver();
  }

  private async deliver() {
    while (this.waiting.length > 0) {
      const batch = this.waiting.splice(0, MOST_IN_A_BATCH);
      for (const listener of this.listeners) {
        await listener(batch).catch((err: unknown) => {
          this.log.error({err}, 'A change was not delivered');
          this.reportGap();
        });
      }
    }
    this.delivering = undefined;
  }
}
