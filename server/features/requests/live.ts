import {postFeed} from '../posts/feed';
import {findRequests} from './queries';
import {requestView} from './views';

export const followRequests = postFeed({
  table: 'requests',
  find: findRequests,
  view: requestView,
  created: request => ({type: 'request.created', request}),
  updated: request => ({type: 'request.updated', request}),
});
