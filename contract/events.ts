import type {Point} from './geo';

export type EventClientFrame = Point & {
  type: 'events.subscribe';
  radius: number;
};

export type EventServerFrame = {type: 'events.subscribed'};
