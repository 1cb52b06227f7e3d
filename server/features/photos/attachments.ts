import sql from 'sql-template-tag';
import type {Call} from '../../context';
import {invalid} from '../../problem';
import {
  claimPhoto,
  copyPhoto,
  findVisiblePhoto,
  type PhotoParent,
} from './queries';
import {deletePhotos} from './removal';

/**
 * Makes the viewer's photos the parent's, in this order, and deletes its others.
 * One that is on another post is copied. Resolves the cover's id.
 */
export async function setPhotos(
  tx: Call,
  parent: PhotoParent,
  photoIds: string[],
): Promise<string | null> {
  const kept: string[] = [];
  for (const [position, id] of photoIds.entries()) {
    const photo =
      (await claimPhoto(tx, id, parent, position)) ??
      ((await findVisiblePhoto(tx.db, id)) &&
        (await copyPhoto(tx, id, parent, position)));
    if (!photo) {
      const field = parent.type === 'user' ? 'avatar_photo_id' : 'photo_ids';
      throw invalid({
        [field]: 'A photo has expired or isn’t yours. Please add it again.',
      });
    }
    kept.push(photo.id);
  }
  await deletePhotos(
    tx.db,
    sql`parent_id = ${parent.id} and id <> all(${kept})`,
  );
  return kept[0] ?? null;
}
