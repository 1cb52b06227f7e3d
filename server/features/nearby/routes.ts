import type {z} from 'zod';
import {
  itemListQuerySchema,
  itemSearchSchema,
  type ItemSearch,
} from '../../../contract/nearby';
import type {Call} from '../../context';
import {route} from '../../http/route';
import {parse} from '../../parse';
import {requireTierFor} from '../billing/tierGuard';
import {listItems} from './list';
import {mapItems} from './map';

function searchRoute<Search extends ItemSearch>(
  path: string,
  schema: z.ZodType<Search>,
  answer: (call: Call, search: Search) => Promise<object | string>,
) {
  return route('get', path, (call, {query}) => {
    const search = parse(schema, query);
    requireTierFor(call, search);
    return answer(call, search);
  });
}

export const routes = [
  searchRoute('/items/map', itemSearchSchema, mapItems),
  searchRoute('/items', itemListQuerySchema, listItems),
];
