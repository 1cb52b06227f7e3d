import sql from 'sql-template-tag';
import type {Call} from '../../context';
import type {Database} from '../../db/database';

/** One report per person: a repeat changes only its time. */
export async function saveGoneReport({db, viewer, now}: Call, itemId: string) {
  await db.run(sql`
    insert into gone_reports (item_id, reporter_id, reported_at)
    values (${itemId}, ${viewer.id}, ${now})
    on conflict (item_id, reporter_id) do update set reported_at = ${now}`);
}

export function countGoneReports(db: Database, itemId: string, since: Date) {
  return db.one<{standing: number; recent: number}>(sql`
    select count(*)::int as standing,
      count(*) filter (where reported_at > ${since})::int as recent
    from gone_reports where item_id = ${itemId}`);
}

export async function hasReportedGone({db, viewer}: Call, itemId: string) {
  const report = await db.first(sql`
    select from gone_reports
    where item_id = ${itemId} and reporter_id = ${viewer.id}`);
  return report !== undefined;
}

export async function deleteGoneReports(db: Database, itemId: string) {
  await db.run(sql`delete from gone_reports where item_id = ${itemId}`);
}
