import {subHours} from 'date-fns/subHours';
import sql, {type Sql} from 'sql-template-tag';
import {z} from 'zod';
import type {Work} from '../../context';
import type {Database} from '../../db/database';
import {defineJob} from '../../jobs/job';
import {fileName, PHOTO_SIZES} from './files';

const UNATTACHED_HOURS = 24;

export const removePhotoFiles = defineJob({
  name: 'remove_photo_files',
  payload: z.object({storage_path: z.string()}),
  async run({db, photoStore}, {storage_path}) {
    const copy = await db.first(
      sql`select id from photos where storage_path = ${storage_path} limit 1`,
    );
    if (!copy) {
      await Promise.all(
        PHOTO_SIZES.map(size =>
          photoStore.remove(fileName(storage_path, size)),
        ),
      );
    }
  },
});

/** Deletes the rows now, and their files once that is committed. */
export function deletePhotos(db: Database, condition: Sql): Promise<void> {
  return db.transaction(async tx => {
    const deleted = await tx.rows<{storage_path: string}>(
      sql`delete from photos where ${condition} returning storage_path`,
    );
    await removePhotoFiles.enqueue(tx, deleted);
  });
}

export function removeUnattachedPhotos({db, now}: Work): Promise<void> {
  const cutoff = subHours(now, UNATTACHED_HOURS);
  return deletePhotos(db, sql`parent_id is null and created_at <= ${cutoff}`);
}
