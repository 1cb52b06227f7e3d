import {pointSchema} from '../../../contract/geo';
import {alertRuleSchema} from '../../../contract/pro';
import {route} from '../../http/route';
import {parse} from '../../parse';
import {findRule} from './queries';
import {followPhone, setRule} from './service';

export const routes = [
  route('get', '/me/alert-rule', findRule),
  route('put', '/me/alert-rule', (call, {body}) =>
    setRule(call, parse(alertRuleSchema, body)),
  ),
  route('put', '/me/alert-rule/current-location', (call, {body}) =>
    followPhone(call, parse(pointSchema, body)),
  ),
];
