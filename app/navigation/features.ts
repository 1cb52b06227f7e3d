import {comments} from '../components/comments';
import {events} from '../components/events';
import {filters} from '../components/filters';
import {inbox} from '../components/inbox';
import {items} from '../components/items';
import {nearby} from '../components/nearby';
import {places} from '../components/places';
import {posts} from '../components/posts';
import {pro} from '../components/pro';
import {profile} from '../components/profile';
import {wanted} from '../components/wanted';

export const features = {
  comments,
  events,
  filters,
  inbox,
  items,
  nearby,
  places,
  posts,
  pro,
  profile,
  wanted,
};
