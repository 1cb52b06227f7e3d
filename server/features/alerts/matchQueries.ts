import {subDays} from 'date-fns/subDays';
import {subHours} from 'date-fns/subHours';
import sql, {type Sql} from 'sql-template-tag';
import {LIMITS} from '../../../contract/limits';
import type {Work} from '../../context';
import {blockedBy} from '../posts/visibility';

/** Selects the users whose rule takes an item, judged by its public point. */
export function matchingRules(itemId: string, now: Date) {
  const covering = (box: Sql) => sql`
    select user_id, lat, lng, radius_km, categories from alert_rules
    where enabled and ${box} @> box(point(item.public_lng, item.public_lat))`;
  return sql`
    select rule.user_id from items item
    join lateral (${covering(sql`bounds`)} union all ${covering(sql`far_bounds`)}) rule
      on item.category = any(rule.categories)
      and distance_m(rule.lat, rule.lng, public_lat, public_lng) <= rule.radius_km * 1000
    join users on users.id = rule.user_id
    where item.id = ${itemId} and rule.user_id <> item.owner_id
      and users.pro_expires_at > ${now}
      and not ${blockedBy(sql`rule.user_id`, 'item')}`;
}

/** Records an alert for each matching user who is under the hourly cap, and resolves them. */
export async function claimRecipients(tx: Work, itemId: string) {
  const {db, now} = tx;
  // Locked in one order, so that simultaneous posts take turns and can't deadlock.
  const matches = await db.rows<{user_id: string}>(sql`
    select user_id from alert_rules
    where user_id = any(array(${matchingRules(itemId, now)}))
    order by user_id for no key update`);
  // A second statement, so that the count sees what the lock's last holder added.
  const claimed = await db.rows<{user_id: string}>(sql`
    insert into sent_alerts (user_id, item_id, sent_at)
    select recipient, ${itemId}, ${now}
    from unnest(${matches.map(match => match.user_id)}::uuid[]) recipient
    where ${LIMITS.alertsPerHour} > (
      select count(*) from sent_alerts
      where user_id = recipient and sent_at > ${subHours(now, 1)})
    on conflict do nothing
    returning user_id`);
  return claimed.map(alert => alert.user_id);
}

/** A day is longer than the queue waits to rerun a job whose process died. */
export async function forgetOldAlerts({db, now}: Work) {
  await db.run(sql`delete from sent_alerts where sent_at < ${subDays(now, 1)}`);
}
