import {postFeed} from '../posts/feed';
import {findEvents} from './queries';
import {eventView} from './views';

export const followEvents = postFeed({
  table: 'events',
  find: findEvents,
  view: eventView,
  created: event => ({type: 'event.created', event}),
  updated: event => ({type: 'event.updated', event}),
});
