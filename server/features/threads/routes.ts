import {newMessageSchema} from '../../../contract/messages';
import {postTypeSchema} from '../../../contract/posts';
import {addressShareSchema, newThreadSchema} from '../../../contract/threads';
import {pathId, route} from '../../http/route';
import {parse, parseCursor} from '../../parse';
import {requireThread} from './access';
import {shareAddress, withdrawAddress} from './addresses';
import {listMessages, sendMessage} from './messages';
import {listAskers, listInbox, openThread, readThread} from './service';

export const routes = [
  route('post', '/threads', (call, {body}) =>
    openThread(call, parse(newThreadSchema, body)),
  ),
  route('get', '/threads', (call, request) =>
    listInbox(call, parseCursor(request.query)),
  ),
  ...postTypeSchema.options.map(type =>
    route('get', `/${type}s/:id/threads`, (call, request) =>
      listAskers(call, {type, id: pathId(request)}, parseCursor(request.query)),
    ),
  ),
  route('get', '/threads/:id', (call, request) =>
    requireThread(call, pathId(request)),
  ),
  route('post', '/threads/:id/read', (call, request) =>
    readThread(call, pathId(request)),
  ),
  route('get', '/threads/:id/messages', (call, request) =>
    listMessages(call, pathId(request), parseCursor(request.query)),
  ),
  route('post', '/threads/:id/messages', (call, request) => {
    const {body} = parse(newMessageSchema, request.body);
    const sendKey = request.get('Idempotency-Key');
    return sendMessage(call, pathId(request), () => ({
      kind: 'text',
      body,
      sendKey,
    }));
  }),
  route('post', '/threads/:id/share-address', (call, request) =>
    shareAddress(
      call,
      pathId(request),
      parse(addressShareSchema, request.body),
    ),
  ),
  route('delete', '/threads/:id/share-address', (call, request) =>
    withdrawAddress(call, pathId(request)),
  ),
];
