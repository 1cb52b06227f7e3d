import sql from 'sql-template-tag';
import {LISTED_AFTER_END_MS} from '../../../contract/eventRules';
import type {Call, Work} from '../../context';

export async function insertCalendarAdd({db, viewer}: Call, id: string) {
  await db.run(sql`
    insert into calendar_adds (event_id, user_id)
    select id, ${viewer.id} from events where id = ${id} for key share
    on conflict do nothing`);
}

export async function archivePastEvents({db, now}: Work): Promise<void> {
  const unlisted = new Date(now.getTime() - LISTED_AFTER_END_MS);
  await db.run(sql`
    with past as (
      update events set archived = true where id in (
        select id from events where not archived and ends_at <= ${unlisted}
        for update skip locked)
      returning id)
    delete from calendar_adds where event_id in (select id from past)`);
}
