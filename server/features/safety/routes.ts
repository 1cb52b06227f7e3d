import {newReportSchema, safetyTargetSchema} from '../../../contract/safety';
import {pathId, route} from '../../http/route';
import {parse, parseCursor} from '../../parse';
import {block, listBlocks, unblock} from './blocking';
import {report} from './reporting';

export const routes = [
  route('post', '/reports', (call, {body}) =>
    report(call, parse(newReportSchema, body)),
  ),
  route('post', '/blocks', (call, {body}) =>
    block(call, parse(safetyTargetSchema, body)),
  ),
  route('post', '/threads/:id/block', (call, request) =>
    block(call, {target_type: 'thread', target_id: pathId(request)}),
  ),
  route('get', '/blocks', (call, {query}) =>
    listBlocks(call, parseCursor(query)),
  ),
  route('delete', '/blocks/:id', (call, request) =>
    unblock(call, pathId(request)),
  ),
];
