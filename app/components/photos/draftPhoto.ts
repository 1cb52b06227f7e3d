import {z} from 'zod';
import type {Photo} from '../../../contract/photos';

const draftPhotoSchema = z.union([
  // The name of the app's own copy of a picked photo.
  z.object({file: z.string()}),
  // One that is already on a post.
  z.object({id: z.string(), thumb_url: z.string()}),
]);

/** A photo in a form. */
export type DraftPhoto = z.output<typeof draftPhotoSchema>;

export const draftPhotosSchema = z.array(draftPhotoSchema);

export function fromPosted({id, thumb_url}: Photo): DraftPhoto {
  return {id, thumb_url};
}

export function keyOf(photo: DraftPhoto): string {
  return 'file' in photo ? photo.file : photo.id;
}

export function filesOf(photos: DraftPhoto[]): string[] {
  return photos.flatMap(photo => ('file' in photo ? [photo.file] : []));
}
