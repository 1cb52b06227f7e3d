import {z} from 'zod';

/** A form's field that is null until it has been chosen. */
export function chosen<Value>(schema: z.ZodType<Value, Value>) {
  return z.custom<Value | null>().pipe(schema);
}
