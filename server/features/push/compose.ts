import {splitGraphemes} from 'unicode-segmenter/grapheme';
import type {PushMessage} from '../../../contract/push';

// With the rest of the payload, these stay under the 4096 bytes that APNs takes.
const TITLE_BYTES = 400;
const BODY_BYTES = 1600;

const jsonBytes = (text: string) => Buffer.byteLength(JSON.stringify(text)) - 2;

function cutToBytes(text: string, limit: number): string {
  if (jsonBytes(text) <= limit) {
    return text;
  }
  let kept = '';
  let room = limit - jsonBytes('…');
  for (const character of splitGraphemes(text)) {
    room -= jsonBytes(character);
    if (room < 0) {
      break;
    }
    kept += character;
  }
  return `${kept}…`;
}

/** Cuts long text between characters, so that any sender can take the push. */
export function fitPush(message: PushMessage): PushMessage {
  return {
    ...message,
    title: cutToBytes(message.title, TITLE_BYTES),
    body: cutToBytes(message.body, BODY_BYTES),
  };
}
