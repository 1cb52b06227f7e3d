import {attempt} from 'es-toolkit';
import type {z} from 'zod';
import {createCell, type Cell} from '../cell';
import type {KeyValueStore} from '../ports/storage';

const ALL_USERS = 'user/';

async function keysUnder(storage: KeyValueStore, prefix: string) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** One user's drafts and notes on this phone. It loads once, so that reads are immediate. */
export class UserStore {
  private readonly cells = new Map<string, Cell<unknown>>();
  private closed = false;

  private constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private readonly onWriteFailed: () => void,
  ) {}

  static async load(
    storage: KeyValueStore,
    userId: string,
    onWriteFailed: () => void,
  ) {
    const store = new UserStore(
      storage,
      `${ALL_USERS}${userId}/`,
      onWriteFailed,
    );
    const keys = await keysUnder(storage, store.prefix);
    await Promise.all(
      keys.map(async key => {
        const json = await storage.getItem(key);
        const [, value] = attempt((): unknown => JSON.parse(json ?? ''));
        store.cell(key.slice(store.prefix.length)).set(value ?? undefined);
      }),
    );
    return store;
  }

  static async eraseAll(storage: KeyValueStore): Promise<void> {
    const keys = await keysUnder(storage, ALL_USERS);
    await Promise.all(keys.map(key => storage.removeItem(key)));
  }

  /** Returns the function that closes it, so that a late write leaves nothing after sign-out. */
  open(): () => void {
    this.closed = false;
    return () => {
      this.closed = true;
    };
  }

  cell(key: string): Cell<unknown> {
    const cell = this.cells.get(key) ?? createCell<unknown>(undefined);
    this.cells.set(key, cell);
    return cell;
  }

  /** Undefined when nothing of that shape is stored. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    return schema.safeParse(this.cell(key).get()).data;
  }

  /** Stores a JSON value. Undefined removes it. */
  write(key: string, value: unknown): void {
    if (this.closed) {
      return;
    }
    this.cell(key).set(value);
    const saved =
      value === undefined
        ? this.storage.removeItem(this.prefix + key)
        : this.storage.setItem(this.prefix + key, JSON.stringify(value));
    saved.catch(this.onWriteFailed);
  }
}
