import type {z} from 'zod';
import {pageQuerySchema} from '../contract/fields';
import {invalid} from './problem';

/** Checks input against its schema, and refuses with a sentence for each field. */
export function parse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields = new Map<string, string>();
  for (const {path, message} of result.error.issues) {
    const field = String(path[0] ?? 'request');
    fields.set(field, fields.get(field) ?? message);
  }
  throw invalid(Object.fromEntries(fields));
}

export function parseCursor(query: unknown): string | undefined {
  return parse(pageQuerySchema, query).cursor;
}
