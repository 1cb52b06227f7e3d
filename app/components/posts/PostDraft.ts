import {isEqual, union} from 'es-toolkit';
import {z} from 'zod';
import {newIdempotencyKey} from '../../services/api/client';
import type {UserStore} from '../../services/storage/UserStore';

const draftSchema = z.object({
  values: z.record(z.string(), z.unknown()),
  key: z.string(),
  /** Each body that was sent with the key. Any of them may have got through. */
  sent: z.array(z.string()),
});

type Stored = z.output<typeof draftSchema>;
type Values = Stored['values'];

const afresh = (values: Values): Stored => ({
  values,
  key: newIdempotencyKey(),
  sent: [],
});

/** An unsent post on this phone, with the key that stops it being posted twice. */
export class PostDraft {
  /** What an earlier visit left. */
  readonly restored?: Values;
  private state: Stored;
  private finished = false;

  constructor(
    private readonly store: UserStore,
    private readonly name: string,
    private readonly initial: Values,
  ) {
    const stored = store.read(name, draftSchema);
    this.restored = stored?.values;
    this.state = stored ?? afresh(initial);
  }

  save(values: Values): void {
    this.keep({...this.state, values});
  }

  /** Call it before each try. `earlier` is what the server may already hold. */
  noteTry(body: object): {
    key: string;
    earlier: 'nothing' | 'same' | 'different';
  } {
    const {key, sent} = this.state;
    const json = JSON.stringify(body);
    this.keep({...this.state, sent: union(sent, [json])});
    if (sent.length === 0) {
      return {key, earlier: 'nothing'};
    }
    return {key, earlier: isEqual(sent, [json]) ? 'same' : 'different'};
  }

  /** From here on it is another post. */
  forgetTries(): void {
    this.keep(afresh(this.state.values));
  }

  finish(): void {
    this.finished = true;
    this.store.write(this.name, undefined);
  }

  private keep(state: Stored) {
    this.state = state;
    // A place that filled itself in from GPS is nobody's work.
    const typed =
      this.initial.place === null
        ? {...state.values, place: null}
        : state.values;
    const untouched = state.sent.length === 0 && isEqual(typed, this.initial);
    if (!this.finished) {
      this.store.write(this.name, untouched ? undefined : state);
    }
  }
}
