import {sumBy} from 'es-toolkit';
import type {Impact} from '../../../contract/account';
import {ESTIMATED_KG} from '../../../contract/reuse';
import type {Call} from '../../context';
import {thumbUrl} from '../photos/views';
import {countOpenPosts, countRehomed, findLatestRehomed} from './queries';

const LATEST_SHOWN = 7;

export async function getImpact(call: Call): Promise<Impact> {
  const [byCategory, latest, openPosts] = await Promise.all([
    countRehomed(call),
    findLatestRehomed(call, LATEST_SHOWN),
    countOpenPosts(call),
  ]);
  return {
    rehomed_count: sumBy(byCategory, ({count}) => count),
    estimated_kg: sumBy(
      byCategory,
      ({category, count}) => count * ESTIMATED_KG[category],
    ),
    latest_rehomed: latest.map(({id, category, cover_photo_id}) => ({
      id,
      category,
      thumb_url: cover_photo_id && thumbUrl(cover_photo_id),
    })),
    active_post_count: openPosts.count,
  };
}
