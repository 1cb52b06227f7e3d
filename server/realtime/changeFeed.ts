import type {Logger} from 'pino';
import {Listener} from './listener';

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

/** What a trigger sends. Only a change to an item is numbered. */
type Payload = Omit<Announcement, 'row' | 'revision'> & {revision?: number};

const callEach = (steps: (() => void)[]) => steps.forEach(step => step());

/** Committed changes from every process, and from the moderator's console. */
export class ChangeFeed {
  /** The number of the latest change to an item that has arrived. */
  revision = 0;

  private readonly mirrors: ((change: Announcement) => void)[] = [];
  private readonly listeners: ((batch: Announcement[]) => Promise<void>)[] = [];
  private readonly gapListeners: (() => void)[] = [];
  private readonly doubtListeners: (() => void)[] = [];
  private readonly waiting: Announcement[] = [];
  private readonly source: Listener;
  private delivering?: Promise<void>;

  constructor(
    connectionString: string,
    private readonly log: Logger,
  ) {
    this.source = new Listener(connectionString, log, {
      onPayload: payload => this.receive(payload),
      onListening: () =>
        callEach([...this.doubtListeners, ...this.gapListeners]),
    });
  }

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

  /** For a cache: `forget` is called whenever it may have missed a change. */
  onDoubt(forget: () => void): void {
    this.doubtListeners.push(forget);
  }

  /** `listener` is called once changes flow again after some may have been missed. */
  onGap(listener: () => void): void {
    this.gapListeners.push(listener);
  }

  /** Resolves once no cache is behind any commit made before the call. */
  async caughtUp(): Promise<void> {
    if (!(await this.source.roundTrip())) {
      callEach(this.doubtListeners);
    }
  }

  start(): Promise<void> {
    return this.source.start();
  }

  async stop(): Promise<void> {
    await this.source.stop();
    await this.delivering;
  }

  private receive(payload: string) {
    const {
      table,
      before,
      after,
      revision = this.revision,
    }: Payload = JSON.parse(payload);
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
          callEach(this.gapListeners);
        });
      }
    }
    this.delivering = undefined;
  }
}
