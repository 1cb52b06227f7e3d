import {originQuerySchema} from '../../../contract/geo';
import {itemChangesSchema, newItemSchema} from '../../../contract/items';
import {pathId, route} from '../../http/route';
import {parse, parseCursor} from '../../parse';
import {reportGone, reportStillThere} from './freshness';
import {deleteItem, extendItem, markTaken} from './life';
import {changeItem, createItem} from './posting';
import {getItem, listOwnItems} from './reading';

const ACTIONS = {
  taken: markTaken,
  extend: extendItem,
  gone: reportGone,
  'still-there': reportStillThere,
};

export const routes = [
  route('post', '/items', (call, {body}) =>
    createItem(call, parse(newItemSchema, body)),
  ),
  route('get', '/items/:id', (call, request) =>
    getItem(call, pathId(request), parse(originQuerySchema, request.query)),
  ),
  route('patch', '/items/:id', (call, request) =>
    changeItem(call, pathId(request), parse(itemChangesSchema, request.body)),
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
    listOwnItems(call, parseCursor(query)),
  ),
];
