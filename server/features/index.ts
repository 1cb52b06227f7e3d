import {account} from './account';
import {alerts} from './alerts';
import {billing} from './billing';
import {comments} from './comments';
import {events} from './events';
import type {Feature} from './feature';
import {health} from './health';
import {items} from './items';
import {legal} from './legal';
import {nearby} from './nearby';
import {photos} from './photos';
import {places} from './places';
import {posts} from './posts';
import {push} from './push';
import {requests} from './requests';
import {reservations} from './reservations';
import {safety} from './safety';
import {savedFilters} from './savedFilters';
import {sessions} from './sessions';
import {sharing} from './sharing';
import {threads} from './threads';
import {users} from './users';

// `sessions` leads, so that a sign-out or a block reaches a socket before anything
// else does. `nearby` is ahead of `items`, or `/items/:id` would take `/items/map`.
export const features: Feature[] = [
  sessions,
  nearby,
  items,
  posts,
  photos,
  comments,
  threads,
  reservations,
  events,
  requests,
  places,
  users,
  account,
  push,
  billing,
  alerts,
  savedFilters,
  safety,
  sharing,
  legal,
  health,
];
