import {isEqual} from 'es-toolkit';
import {z} from 'zod';
import {newIdempotencyKey} from '../../../services/api/client';
import type {UserStore} from '../../../services/storage/UserStore';

const draftSchema = z.object({
  values: z.record(z.string(), z.unknown()),
  /** Made for the first try, and sent with every one. */
  key: z.string().optional(),
});

type Stored = z.output<typeof draftSchema>;
type Values = Stored['values'];

/** An unsent post on this phone, with the key that stops it being posted twice. */
export class PostDraft {
  /** What an earlier visit left. */
  readonly restored?: Values;
  private finished = false;

  constructor(
    private readonly store: UserStore,
    private readonly name: string,
    private readonly initial: Values,
  ) {
    this.restored = this.stored?.values;
  }

  /** Whether the server may already hold it. */
  get tried(): boolean {
    return this.stored?.key !== undefined;
  }

  save(values: Values): void {
    this.change({values});
  }

  /** Call it before each try, for the key to send. */
  noteTry(): string {
    const key = this.stored?.key ?? newIdempotencyKey();
    this.change({key});
    return key;
  }

  /** From here on it is another post. */
  forgetTries(): void {
    this.change({key: undefined});
  }

  finish(): void {
    this.finished = true;
    this.store.write(this.name, undefined);
  }

  // Read each time, as a form that was closed may still be sending it.
  private get stored() {
    return this.store.read(this.name, draftSchema);
  }

  private change(changes: Partial<Stored>) {
    const {values, key} = {values: this.initial, ...this.stored, ...changes};
    // A place that filled itself in from GPS is nobody's work.
    const typed =
      this.initial.place === null ? {...values, place: null} : values;
    const untouched = !key && isEqual(typed, this.initial);
    if (!this.finished) {
      this.store.write(this.name, untouched ? undefined : {values, key});
    }
  }
}
