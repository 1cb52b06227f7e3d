import {z} from 'zod';
import type {CommentServerFrame} from './comments';
import type {ErrorCode} from './errors';
import type {EventClientFrame, EventServerFrame} from './events';
import type {NearbyClientFrame, NearbyServerFrame} from './nearby';
import type {WatchFrame} from './postFeeds';
import type {RequestClientFrame, RequestServerFrame} from './requests';
import {opaqueString} from './text';
import type {InboxServerFrame} from './threads';

export const LIVE_PATH = '/live';

/** The close code for a missing or ended session. After any other, reconnect. */
export const SESSION_ENDED = 4401;

export const HEARTBEAT_MS = 25_000;

export const authFrameSchema = z.object({
  type: z.literal('auth'),
  token: opaqueString(256),
});

export type ClientFrame =
  | z.input<typeof authFrameSchema>
  | {type: 'ping'}
  | NearbyClientFrame
  | EventClientFrame
  | RequestClientFrame
  | WatchFrame;

export type ServerFrame =
  | {type: 'ready'}
  | {type: 'pong'}
  | {type: 'error'; code: ErrorCode; message: string}
  | {type: 'me.updated'}
  | {type: 'post.watching'}
  | NearbyServerFrame
  | EventServerFrame
  | RequestServerFrame
  | InboxServerFrame
  | CommentServerFrame;
