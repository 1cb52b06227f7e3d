import {z} from 'zod';
import type {Timestamp} from './fields';
import {TEXT_LIMITS} from './limits';
import type {Place} from './places';
import type {Person} from './posts';
import {typedText} from './text';

export const newMessageSchema = z.object({
  body: typedText('message', TEXT_LIMITS.message),
});

/** A notice records a step of the handover. It has no body. */
export type NoticeKind = 'reserved' | 'released' | 'free_again' | 'taken';
export type MessageKind = 'text' | 'address' | NoticeKind;

export interface MessageGist {
  kind: MessageKind;
  body: string;
  mine: boolean;
}

export interface Message extends MessageGist {
  id: string;
  thread_id: string;
  sender: Person | null;
  /** What an `address` message holds, until it is withdrawn. */
  place: Place | null;
  pickup_at: Timestamp | null;
  /** The `Idempotency-Key` that it was sent with, for its sender alone. */
  send_key: string | null;
  created_at: Timestamp;
  read_at: Timestamp | null;
}

/** A message in one line, for the inbox and for pushes. */
export function summaryOf({kind, body, mine}: MessageGist): string {
  const summaries: Record<MessageKind, string> = {
    text: mine ? `You: ${body}` : body,
    address: mine ? 'You shared your address' : 'Shared an address with you',
    reserved: mine ? 'You reserved it' : 'It’s reserved for you',
    released: mine ? 'You released it' : 'The reservation was released',
    free_again: 'It’s free again',
    taken: mine ? 'You marked it taken' : 'It has been taken',
  };
  return summaries[kind];
}
