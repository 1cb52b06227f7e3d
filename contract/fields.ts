import {z} from 'zod';

/** An instant in ISO 8601, as every answer gives it. */
export type Timestamp = string;

/** One page of a list: `Page<'items', Item>` is `{items, next_cursor}`. */
export type Page<Plural extends string, Entry> = Record<Plural, Entry[]> & {
  next_cursor: string | null;
};

export const idSchema = z.guid('This is not a valid id.').toLowerCase();

export const timestampSchema = z.union(
  [
    z.iso.datetime({offset: true}),
    z.iso.datetime({offset: true, precision: z.TimePrecision.Minute}),
  ],
  'Give a date and time with its offset, like 2027-03-06T09:00:00Z.',
);

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
});

/** A number in a query string. Unlike `z.coerce`, a blank is not zero. */
export function queryNumber<Schema extends z.ZodType<number>>(schema: Schema) {
  return z.preprocess(
    value => (typeof value === 'string' && value.trim() ? +value : value),
    schema,
  );
}

/** A list without repeats. */
export function setOf<Entry extends z.ZodType>(entry: Entry) {
  return z.array(entry).overwrite(list => [...new Set(list)]);
}

/** A comma-separated list in a query string. */
export function queryList<Entry extends z.ZodType>(entry: Entry) {
  return z.preprocess(
    value =>
      typeof value === 'string' ? value.split(',').filter(Boolean) : value,
    setOf(entry),
  );
}
