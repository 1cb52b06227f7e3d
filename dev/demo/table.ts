import {parse} from 'csv-parse/sync';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {NEIGHBOUR_NAMES} from './neighbours';

export const storyRowSchema = z.object({
  owner: z.enum(NEIGHBOUR_NAMES),
  hours_ago: z.coerce.number(),
  title: z.string(),
});

/** Reads a CSV file of this folder. */
export function readTable<Row>(name: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(new URL(name, import.meta.url));
  return rowSchema.array().parse(parse(text, {columns: true}));
}
