import type {Point} from '../../../contract/geo';
import {snapToGrid} from '../../../contract/privacyGrid';
import type {AlertRule} from '../../../contract/pro';
import {inTransaction, type Call} from '../../context';
import {invalid} from '../../problem';
import {requirePro} from '../billing/tierGuard';
import {homeOf, lockViewer, type UserRow} from '../users/queries';
import {findRule, saveRule} from './queries';

const ALERTS = 'Getting alerts';

export function setRule(call: Call, rule: AlertRule): Promise<AlertRule> {
  requirePro(call, ALERTS);
  return inTransaction(call, async tx => {
    const user = await lockViewer(tx);
    const point = rule.centre === 'home' ? homeOf(user) : rule;
    if (!point) {
      throw invalid({centre: 'Set your home location first.'});
    }
    return saveRule(tx, {...rule, ...point});
  });
}

export function followPhone(call: Call, point: Point) {
  requirePro(call, ALERTS);
  return inTransaction(call, async tx => {
    await lockViewer(tx);
    const rule = await findRule(tx);
    return rule?.centre === 'current'
      ? saveRule(tx, {...rule, ...point})
      : rule;
  });
}

/**
 * Moves a rule that is centred on home, in the transaction that changes the home.
 * With no home left, it keeps to the neighbourhood until the phone next says where it is.
 */
export async function followHome(tx: Call, user: UserRow) {
  const rule = await findRule(tx);
  if (rule?.centre === 'home') {
    await saveRule(tx, {
      ...rule,
      ...(homeOf(user) ?? {...snapToGrid(rule), centre: 'current'}),
    });
  }
}
