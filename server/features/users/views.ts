import type {Me} from '../../../contract/account';
import {DELETED_NAME, type Person} from '../../../contract/posts';
import {isPro} from '../../../contract/tiers';
import {thumbUrl} from '../photos/views';
import type {UserRow} from './queries';

/** Stands in until Profile setup is done. */
const UNNAMED = 'Neighbour';

/** From a left join on `users`, so both are null once the account is deleted. */
export interface PersonColumns {
  display_name: string | null;
  avatar_photo_id: string | null;
}

export function personView(
  user: PersonColumns,
  {anonymous}: {anonymous: boolean},
): Person | null {
  if (anonymous) {
    return null;
  }
  return {
    display_name: (user.display_name ?? DELETED_NAME) || UNNAMED,
    avatar_url: user.avatar_photo_id && thumbUrl(user.avatar_photo_id),
  };
}

export function meView(user: UserRow, now: Date): Me {
  return {
    id: user.id,
    display_name: user.display_name,
    avatar_url: user.avatar_photo_id && thumbUrl(user.avatar_photo_id),
    auth_provider: user.auth_provider,
    created_at: user.created_at.toISOString(),
    is_pro: isPro(user.pro_expires_at, now),
    pro_expires_at: user.pro_expires_at?.toISOString() ?? null,
    home_lat: user.home_lat,
    home_lng: user.home_lng,
    home_suburb: user.home_suburb,
  };
}
