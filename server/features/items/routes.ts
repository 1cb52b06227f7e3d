import {pageQuerySchema} from '../../../contract/fields';
import {originQuerySchema} from '../../../contract/geo';
import {itemChangesSchema, newItemSchema} from '../../../contract/items';
import {pathId, route} from '../../http/route';
import {parse} from '../../parse';
import {editItem} from './editing';
import {reportGone, reportStillThere} from './freshness';
import {deleteItem, extendItem, markTaken} from './life';
import {postItem} from './posting';
import {getItem, listOwnItems} from './reading';

const ACTIONS = {
  taken: markTaken,
  extend: extendItem,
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
  route('patch', '/items/:id', (call, request) =>
    editItem(call, pathId(request), parse(itemChangesSchema, request.body)),
  ),
  route('delete', '/items/:id', (call, request) =>
    deleteItem(call, pathId(request)),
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
