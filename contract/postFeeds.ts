import {z} from 'zod';
import {idSchema} from './fields';
import {latSchema, lngSchema, radiusKmSchema} from './geo';

/** Names the post that is on screen, to hear of it and its comments wherever it is. */
export const watchFrameSchema = z.object({
  type: z.literal('post.watch'),
  id: idSchema,
});
export type WatchFrame = z.input<typeof watchFrameSchema>;

// Events and requests are each followed within a circle, with frames of one shape.

export const feedCircleSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  radius: radiusKmSchema,
});
type FeedCircle = z.output<typeof feedCircleSchema>;

/** All that is said of a post once it is deleted or hidden. */
export interface RemovedPost {
  id: string;
  status: 'removed';
}

export type FeedClientFrame<Noun extends string> = FeedCircle & {
  type: `${Noun}s.subscribe`;
};

export type FeedServerFrame<Noun extends string, Post> =
  | {type: `${Noun}s.subscribed`}
  | ({type: `${Noun}.created`} & Record<Noun, Post>)
  | ({type: `${Noun}.updated`} & Record<Noun, Post | RemovedPost>);
