import type {Point} from '../../../contract/geo';
import type {AlertRule} from '../../../contract/pro';
import {inTransaction, type Call} from '../../context';
import {invalid} from '../../problem';
import {requirePro} from '../billing/tierGuard';
import {lockViewer, type UserRow} from '../users/queries';
import {findRule, moveCurrentCentre, saveRule} from './queries';

const ALERTS = 'Getting alerts';

function homeOf({home_lat: lat, home_lng: lng}: UserRow): Point {
  if (lat === null || lng === null) {
    throw invalid({centre: 'Set your home location first.'});
  }
  return {lat, lng};
}

export function setRule(call: Call, rule: AlertRule): Promise<AlertRule> {
  requirePro(call, ALERTS);
  return inTransaction(call, async tx => {
    const user = await lockViewer(tx);
    return saveRule(
      tx,
      rule.centre === 'home' ? {...rule, ...homeOf(user)} : rule,
    );
  });
}

export async function followPhone(call: Call, point: Point) {
  requirePro(call, ALERTS);
  await moveCurrentCentre(call, point);
  return findRule(call);
}
