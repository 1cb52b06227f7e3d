import sql from 'sql-template-tag';
import {boundsAround} from '../../../contract/bounds';
import type {Circle} from '../../../contract/geo';
import type {AlertRule} from '../../../contract/pro';
import type {Call} from '../../context';

const RULE = sql`centre, lat, lng, radius_km, categories::text[], enabled`;

export function findRule({db, viewer}: Call) {
  return db.first<AlertRule>(
    sql`select ${RULE} from alert_rules where user_id = ${viewer.id}`,
  );
}

/** The one or two boxes that index a circle, as PostgreSQL writes them. */
export function boxesOf(circle: Circle): string[] {
  return boundsAround(circle).map(
    ({south, west, north, east}) => `(${west},${south}),(${east},${north})`,
  );
}

export function saveRule({db, viewer}: Call, rule: AlertRule) {
  const [bounds, farBounds] = boxesOf(rule);
  return db.one<AlertRule>(sql`
    insert into alert_rules
      (user_id, centre, lat, lng, radius_km, categories, enabled, bounds, far_bounds)
    values (${viewer.id}, ${rule.centre}, ${rule.lat}, ${rule.lng}, ${rule.radius_km},
      ${rule.categories}, ${rule.enabled}, ${bounds}, ${farBounds})
    on conflict (user_id) do update set
      centre = excluded.centre, lat = excluded.lat, lng = excluded.lng,
      radius_km = excluded.radius_km, categories = excluded.categories,
      enabled = excluded.enabled, bounds = excluded.bounds, far_bounds = excluded.far_bounds
    returning ${RULE}`);
}
