import {filterNameSchema, newSavedFilterSchema} from '../../../contract/pro';
import {pathId, route} from '../../http/route';
import {parse} from '../../parse';
import {listFilters, removeFilter, renameFilter, saveFilter} from './service';

export const routes = [
  route('get', '/me/saved-filters', listFilters),
  route('post', '/me/saved-filters', (call, {body}) =>
    saveFilter(call, parse(newSavedFilterSchema, body)),
  ),
  route('patch', '/me/saved-filters/:id', (call, request) => {
    const {name} = parse(filterNameSchema, request.body);
    return renameFilter(call, pathId(request), name);
  }),
  route('delete', '/me/saved-filters/:id', (call, request) =>
    removeFilter(call, pathId(request)),
  ),
];
