import {originQuerySchema, pointQuerySchema} from '../../../contract/geo';
import {placeSearchSchema} from '../../../contract/places';
import {route} from '../../http/route';
import {parse} from '../../parse';
import {namePoint, searchPlaces} from './service';

export const routes = [
  route('get', '/places', async ({db}, {query}) => {
    const {q} = parse(placeSearchSchema, query);
    const origin = parse(originQuerySchema, query);
    return {places: await searchPlaces(db, q, origin), next_cursor: null};
  }),
  route('get', '/places/at', ({db}, {query}) =>
    namePoint(db, parse(pointQuerySchema, query)),
  ),
];
