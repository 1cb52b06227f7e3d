import {newCommentSchema} from '../../../contract/comments';
import {pageQuerySchema} from '../../../contract/fields';
import {pathId, route} from '../../http/route';
import {parse} from '../../parse';
import {addComment, deleteComment, listComments} from './service';

export const routes = [
  ...(['item', 'event'] as const).flatMap(type => [
    route('get', `/${type}s/:id/comments`, (call, request) => {
      const {cursor} = parse(pageQuerySchema, request.query);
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
