import {setImmediate} from 'node:timers/promises';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import pg from 'pg';
import type {Logger} from 'pino';

const TIMEOUT_MS = 5000;

interface Handlers {
  onPayload(payload: string): void;
  /** Whatever was announced before this went unheard. */
  onListening(): void;
}

/** One connection that listens for notifications, and comes back when it is lost. */
export class Listener {
  private readonly stopped = new AbortController();
  private readonly oneTripAtATime = pLimit(1);
  private nextTrip?: Promise<boolean>;
  private client?: pg.Client;

  constructor(
    private readonly connectionString: string,
    private readonly log: Logger,
    private readonly handlers: Handlers,
  ) {}

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.connectionString,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      keepAlive: true,
      application_name: 'kerbfind changes',
    });
    client.on('error', err => this.log.warn({err}, 'Lost the change feed'));
    client.on('notification', ({payload = ''}) =>
      this.handlers.onPayload(payload),
    );
    await client.connect();
    await client.query('listen changes');
    if (this.stopped.signal.aborted) {
      return client.end();
    }
    client.once('end', () => this.restart());
    this.client = client;
    this.handlers.onListening();
  }

  /**
   * Resolves true once all that was committed before the call has been heard: PostgreSQL
   * sends waiting notifications ahead of any answer. Callers share the next trip.
   */
  roundTrip(): Promise<boolean> {
    this.nextTrip ??= this.oneTripAtATime(async () => {
      // Lets the other requests of this turn of the event loop join.
      await setImmediate();
      this.nextTrip = undefined;
      const {client} = this;
      try {
        return Boolean(await client?.query(''));
      } catch {
        await client?.end();
        return false;
      }
    });
    return this.nextTrip;
  }

  async stop(): Promise<void> {
    this.stopped.abort();
    await this.client?.end();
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
}
