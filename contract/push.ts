import {z} from 'zod';
import {idSchema} from './fields';
import {opaqueString} from './text';

/** A push's `data`: the screen that a tap on it opens. */
export const pushTargetSchema = z.object({
  type: z.enum(['item', 'event', 'thread', 'my_items']),
  id: idSchema,
  /** Goes on from an item or an event to its comments. */
  part: z.literal('comments').optional(),
});
export type PushTarget = z.output<typeof pushTargetSchema>;

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: pushTargetSchema,
  /** Makes no sound. */
  silent: z.boolean().optional(),
  /** Pushes that share this replace one another. */
  collapseId: z.string().optional(),
});
export type PushMessage = z.output<typeof pushMessageSchema>;

export const pushTokenSchema = z.object({
  // It becomes part of a URL's path at APNs.
  token: opaqueString(512).regex(/^\w[\w.:-]*$/, 'This is not a push token.'),
});
