import sql from 'sql-template-tag';
import type {NewSavedFilter, SavedFilter} from '../../../contract/pro';
import type {Call} from '../../context';

export function findFilters({db, viewer}: Call) {
  return db.rows<SavedFilter>(sql`
    select id, name, radius_km, categories::text[], conditions::text[], recency_hours
    from saved_filters where user_id = ${viewer.id}
    order by created_at desc, id`);
}

export async function insertFilter(
  {db, viewer, now}: Call,
  id: string,
  filter: NewSavedFilter,
) {
  await db.run(sql`
    insert into saved_filters
      (id, user_id, name, radius_km, categories, conditions, recency_hours, created_at)
    values (${id}, ${viewer.id}, ${filter.name}, ${filter.radius_km}, ${filter.categories},
      ${filter.conditions}, ${filter.recency_hours}, ${now})`);
}

export async function setName({db, viewer}: Call, id: string, name: string) {
  await db.run(sql`
    update saved_filters set name = ${name} where id = ${id} and user_id = ${viewer.id}`);
}

export function deleteFilter({db, viewer}: Call, id: string) {
  return db.run(
    sql`delete from saved_filters where id = ${id} and user_id = ${viewer.id}`,
  );
}
