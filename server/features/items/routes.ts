import {pageQuerySchema} from '../../../contract/fields';
import {originQuerySchema} from '../../../contract/geo';
import {newItemSchema} from '../../../contract/items';
import {pathId, route} from '../../http/route';
import {parse} from '../../parse';
import {reportGone, reportStillThere} from './freshness';
import {postItem} from './posting';
import {getItem, listOwnItems} from './reading';

const ACTIONS = {
  gone: reportGone,
  'still-there': reportStillThere,
};

export const routes = [
  route('post', '/items', (call, {body}) =>
    postItem(call, parse(newItemSchema, body)),
  ),
  route('get', '/items/:id', (call, request) =>
    getItem(call, pathId(request), parse(originQuerySchema, request.query)),
  ),
  ...Object.entries(ACTIONS).map(([name, act]) =>
    route('post', `/items/:id/${name}`, (call, request) =>
      act(call, pathId(request)),
    ),
  ),
  route('get', '/me/items', (call, {query}) =>
    listOwnItems(call, parse(pageQuerySchema, query)),
  ),
];
