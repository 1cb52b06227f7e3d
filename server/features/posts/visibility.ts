import sql, {raw, type Sql} from 'sql-template-tag';
import type {Viewer} from '../../context';

// A block names a persona: a user's id where they are named, and the post's own
// id where they are anonymous. So no block links an anonymous post to anything.
// Testing the id too keeps a post blocked after its owner puts their name to it.

export interface Attributed {
  id: string;
  persona_id: string;
}

/** A block on either of these hides the post. */
export const personasOf = (post: Attributed) => [post.persona_id, post.id];

export function hasBlocked(viewer: Viewer, post: Attributed): boolean {
  const {blockedPersonas: blocked} = viewer;
  return blocked.size > 0 && personasOf(post).some(one => blocked.has(one));
}

/** `hasBlocked` in SQL, for a user's id (or a column of them) and a table's alias. */
export function blockedBy(userId: string | Sql, post: string): Sql {
  return sql`exists (
    select from blocks where blocks.blocker_id = ${userId}
    and blocks.persona_id in (${raw(post)}.persona_id, ${raw(post)}.id))`;
}
