import {z} from 'zod';
import {idSchema, timestampSchema, type Page, type Timestamp} from './fields';
import {latSchema, lngSchema} from './geo';
import type {LocationType} from './items';
import type {Message, MessageGist} from './messages';
import {addressSchema, type Place} from './places';
import {postTypeSchema, type Person, type PostType} from './posts';

export const newThreadSchema = z.object({
  parent_type: postTypeSchema,
  parent_id: idSchema,
});
export type NewThread = z.output<typeof newThreadSchema>;

/** Without a pin, an item's own is shared. */
export const addressShareSchema = z
  .object({
    address: addressSchema,
    lat: latSchema.optional(),
    lng: lngSchema.optional(),
  })
  .refine(({lat, lng}) => typeof lat === typeof lng, {
    path: ['lat'],
    error: 'Give both lat and lng, or neither.',
  });
export type AddressShare = z.output<typeof addressShareSchema>;

export const reservationSchema = z.object({
  pickup_at: timestampSchema.nullable().default(null),
});
export type Reservation = z.output<typeof reservationSchema>;

export type ThreadPostState =
  | 'open'
  | 'reserved'
  | 'taken'
  | 'expired'
  | 'ended'
  | 'cancelled'
  | 'fulfilled'
  | 'closed';

export interface ThreadPost {
  title: string;
  thumb_url: string | null;
  state: ThreadPostState;
  /** Null for an event or a request. */
  location_type: LocationType | null;
  anonymous: boolean;
}

/** Why one side can't write in a thread, with the sentence that says so. */
export const READ_ONLY_REASONS = {
  messaging_off: 'The poster has turned messages off. You can still comment.',
  person_left: 'This person is no longer on Kerbfind.',
} as const;
export type ReadOnlyReason = keyof typeof READ_ONLY_REASONS;

export interface Thread {
  id: string;
  parent_type: PostType;
  parent_id: string;
  /** The post is the viewer's. */
  mine: boolean;
  /** Null once the post is deleted or hidden. */
  post: ThreadPost | null;
  /** Who the viewer is talking to. */
  person: Person | null;
  first_message_at: Timestamp | null;
  last_message_at: Timestamp | null;
  last_message: MessageGist | null;
  unread_count: number;
  read_only: ReadOnlyReason | null;
  /** Set only in the thread that the item is reserved in. */
  reservation: Reservation | null;
  shared_place: Place | null;
}

export type Inbox = Page<'threads', Thread> & {unread_count: number};

/** The giver is an item's owner, or whoever answered a request. */
export function isGiverIn(thread: Pick<Thread, 'parent_type' | 'mine'>) {
  return thread.parent_type === (thread.mine ? 'item' : 'request');
}

export type InboxServerFrame =
  | {type: 'message.created'; message: Message}
  | {type: 'message.updated'; message: Message}
  | {type: 'message.removed'; id: string; thread_id: string}
  | {type: 'thread.read'; thread_id: string; read_at: Timestamp}
  | {type: 'thread.updated'; thread: Thread}
  | {type: 'unread.updated'; unread_count: number};
