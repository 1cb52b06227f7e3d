import type {Sql} from 'sql-template-tag';
import type {PostType} from '../../contract/posts';
import type {Call} from '../../server/context';
import type {NeighbourName} from './neighbours';
import type {Picture} from './pictures/paint';

export interface Moment {
  who: NeighbourName;
  minutesAgo: number;
}

/** One post of the demo town. */
export interface Story extends Moment {
  type: PostType;
  title: string;
  pictures: Picture[];
  /** Holds for an earlier telling's row while it is on show. Without it, once is enough. */
  stillShowing?(now: Date): Sql;
  post(call: Call, photoIds: string[], now: Date): Promise<{id: string}>;
}

/** Something that a neighbour did afterwards, to a post or in a thread. */
export interface Beat extends Moment {
  act(call: Call, postOrThreadId: string): Promise<unknown>;
}

export interface Sequel {
  beats?: Beat[];
  /** Whoever acts first in a thread is its asker. */
  threads?: [Beat, ...Beat[]][];
}
