import {newCommentSchema} from '../../../contract/comments';
import {pathId, route} from '../../http/route';
import {parse, parseCursor} from '../../parse';
import {addComment, deleteComment, listComments} from './service';

export const routes = [
  ...(['item', 'event'] as const).flatMap(type => [
    route('get', `/${type}s/:id/comments`, (call, request) => {
      const cursor = parseCursor(request.query);
      return listComments(call, {type, id: pathId(request)}, cursor);
    }),
    route('post', `/${type}s/:id/comments`, (call, request) => {
      const {body} = parse(newCommentSchema, request.body);
      return addComment(call, {type, id: pathId(request)}, body);
    }),
  ]),
  route('delete', '/comments/:id', (call, request) =>
    deleteComment(call, pathId(request)),
  ),
];
