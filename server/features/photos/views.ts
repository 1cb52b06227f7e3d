import type {Photo} from '../../../contract/photos';
import type {PhotoRow} from './queries';

export function thumbUrl(photoId: string): string {
  return `/photos/${photoId}/thumb.jpg`;
}

export function photoView({id, width, height}: PhotoRow): Photo {
  const url = `/photos/${id}/full.jpg`;
  return {id, url, thumb_url: thumbUrl(id), width, height};
}
