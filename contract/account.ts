import {z} from 'zod';
import {idSchema, type Timestamp} from './fields';
import {latSchema, lngSchema} from './geo';
import {TEXT_LIMITS} from './limits';
import {ANONYMOUS_NAME, DELETED_NAME, type Category} from './posts';
import {plainWords} from './searchWords';
import {opaqueString, typedText} from './text';

export const authProviderSchema = z.enum(['apple', 'google']);
export type AuthProvider = z.output<typeof authProviderSchema>;

/** The body of `POST /auth/<provider>`. Only Apple has a nonce and a code. */
export const credentialsSchema = z.object({
  identity_token: opaqueString(8192),
  nonce: opaqueString(256).optional(),
  authorization_code: opaqueString(1024).optional(),
});
export type Credentials = z.output<typeof credentialsSchema>;

const lettersOf = (name: string) => plainWords(name).join('');
const RESERVED_NAMES = [ANONYMOUS_NAME, DELETED_NAME].map(lettersOf);

export const displayNameSchema = typedText(
  'name',
  TEXT_LIMITS.displayName,
).refine(
  name => !RESERVED_NAMES.includes(lettersOf(name)),
  'That name is reserved. A nickname is fine.',
);

export const profileChangesSchema = z
  .object({
    display_name: displayNameSchema,
    avatar_photo_id: idSchema.nullable(),
    home_lat: latSchema.nullable(),
    home_lng: lngSchema.nullable(),
  })
  .partial()
  .refine(changes => typeof changes.home_lat === typeof changes.home_lng, {
    path: ['home_lat'],
    error: 'Set or clear home_lat and home_lng together.',
  });
export type ProfileChanges = z.output<typeof profileChangesSchema>;

export interface Me {
  id: string;
  /** Empty until Profile setup is done. */
  display_name: string;
  avatar_url: string | null;
  auth_provider: AuthProvider;
  created_at: Timestamp;
  is_pro: boolean;
  pro_expires_at: Timestamp | null;
  home_lat: number | null;
  home_lng: number | null;
  /** Empty without a home location, or where there is no address data. */
  home_suburb: string;
}

export interface SignedIn {
  token: string;
  user: Me;
}

/** The answer of `GET /me/impact`. */
export interface Impact {
  rehomed_count: number;
  estimated_kg: number;
  latest_rehomed: {id: string; category: Category; thumb_url: string | null}[];
  active_post_count: number;
}
