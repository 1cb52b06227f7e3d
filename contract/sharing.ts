import type {PostRef} from './posts';

export type SharedPost = PostRef<'item' | 'event'>;

export const SHARE_PATH = '/share';
const APP_LINK_PREFIX = 'kerbfind://';

/** The public page. On a phone that has the app, its address opens the app. */
export function sharePath({type, id}: SharedPost): string {
  return `${SHARE_PATH}/${type}/${id}`;
}

/** For the page's own button: Safari keeps a link to the same site to itself. */
export function appLink({type, id}: SharedPost): string {
  return `${APP_LINK_PREFIX}${type}/${id}`;
}
