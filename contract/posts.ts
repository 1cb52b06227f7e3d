import {z} from 'zod';
import {idSchema, setOf} from './fields';
import {LIMITS, TEXT_LIMITS} from './limits';
import {typedText} from './text';

/** A post is an item, an event or a Looking For request. */
export const postTypeSchema = z.enum(['item', 'event', 'request']);
export type PostType = z.output<typeof postTypeSchema>;

export interface PostRef<Type extends PostType = PostType> {
  type: Type;
  id: string;
}

export const categorySchema = z.enum(
  [
    'furniture',
    'homewares',
    'books',
    'plants',
    'mystery_box',
    'electronics',
    'clothing',
    'other',
  ],
  'Choose a category.',
);
export type Category = z.output<typeof categorySchema>;

/** All that one user learns of another. It is `null` where they're anonymous. */
export interface Person {
  display_name: string;
  avatar_url: string | null;
}

export const ANONYMOUS_NAME = 'Anonymous';
export const DELETED_NAME = 'Deleted user';

export function nameOf(person: Person | null): string {
  return person?.display_name ?? ANONYMOUS_NAME;
}

/** The name is proof enough, because nobody may choose it. */
export function hasLeft(person: Person | null): boolean {
  return person?.display_name === DELETED_NAME;
}

export const titleSchema = typedText('title', TEXT_LIMITS.title);

export const descriptionSchema = typedText(
  'description',
  TEXT_LIMITS.description,
);

export const photoIdsSchema = setOf(idSchema).max(
  LIMITS.photosPerPost,
  `A post takes up to ${LIMITS.photosPerPost} photos.`,
);
