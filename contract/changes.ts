import type {z} from 'zod';

/** The body of a post's `PATCH`: any of its fields, but never half of its point. */
export function changesTo<Shape extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>,
) {
  return fields
    .partial()
    .refine(changes => 'lat' in changes === 'lng' in changes, {
      path: ['lat'],
      error: 'Change lat and lng together.',
    });
}
