import sql from 'sql-template-tag';
import type {PostRef, PostType} from '../../../contract/posts';
import type {Work} from '../../context';
import type {Attributed} from './visibility';

export interface PostRow extends Attributed {
  type: PostType;
  owner_id: string;
  title: string;
  cover_photo_id: string | null;
  anonymous: boolean;
  allow_messages: boolean;
  /** Deleted by its owner, or hidden by a moderator. */
  withdrawn: boolean;
  /** Still takes comments and new threads. */
  open: boolean;
}

export function findPost({db, now}: Work, {type, id}: PostRef) {
  return db.first<PostRow>(sql`
    select *, open_until > ${now} as open from posts
    where type = ${type} and id = ${id}`);
}
