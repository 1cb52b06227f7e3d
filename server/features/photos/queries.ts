import {subHours} from 'date-fns/subHours';
import sql, {type Sql} from 'sql-template-tag';
import type {Call} from '../../context';
import type {Database} from '../../db/database';

export interface PhotoRow {
  id: string;
  width: number;
  height: number;
}

export interface PhotoParent {
  type: 'item' | 'event' | 'user';
  id: string;
}

/** A column that holds a post's `PhotoRow`s in order. */
export function photosOf(parentId: Sql): Sql {
  return sql`(
    select coalesce(json_agg(
      json_build_object('id', photos.id, 'width', width, 'height', height)
      order by position), '[]')
    from photos where photos.parent_id = ${parentId})`;
}

export function uploadsOf(userId: string): Sql {
  return sql`select created_at from uploads where user_id = ${userId}`;
}

export async function insertPhoto(
  {db, viewer, now}: Call,
  {id, width, height}: PhotoRow,
) {
  await db.run(sql`
    with counted as (insert into uploads values (${viewer.id}, ${now})),
    forgotten as (
      delete from uploads where user_id = ${viewer.id} and created_at < ${subHours(now, 24)})
    insert into photos (id, owner_id, storage_path, width, height, created_at)
    values (${id}, ${viewer.id}, ${id}, ${width}, ${height}, ${now})`);
}

export function findVisiblePhoto(db: Database, id: string) {
  return db.first<PhotoRow & {storage_path: string}>(
    sql`
      select photos.id, width, height, storage_path
      from photos join users on users.id = owner_id and not users.hidden
      where photos.id = ${id}
        and not exists (select from posts where posts.id = parent_id and withdrawn)`,
    {prepared: true},
  );
}

/** Takes the viewer's photo if it is unattached or already this parent's. */
export function claimPhoto(
  {db, viewer}: Call,
  id: string,
  parent: PhotoParent,
  position: number,
) {
  return db.first<{id: string}>(sql`
    update photos
    set parent_type = ${parent.type}, parent_id = ${parent.id}, position = ${position}
    where id = ${id} and owner_id = ${viewer.id}
      and (parent_id is null or parent_id = ${parent.id})
    returning id`);
}

/** A new id means a new URL, which doesn't link the two posts. */
export function copyPhoto(
  {db, viewer, now}: Call,
  id: string,
  parent: PhotoParent,
  position: number,
) {
  return db.first<{id: string}>(sql`
    insert into photos
      (owner_id, parent_type, parent_id, position, storage_path, width, height, created_at)
    select owner_id, ${parent.type}, ${parent.id}, ${position}, storage_path, width, height, ${now}
    from photos where id = ${id} and owner_id = ${viewer.id} for share
    returning id`);
}
