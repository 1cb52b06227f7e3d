import {z} from 'zod';
import {latSchema, lngSchema, radiusKmSchema} from './geo';

// Events and requests are each followed within a circle, with frames of one shape.

export const feedCircleSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  radius: radiusKmSchema,
});
export type FeedCircle = z.output<typeof feedCircleSchema>;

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
