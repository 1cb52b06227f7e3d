import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {Message} from '../../../../contract/messages';
import type {Unsent} from './useOutbox';

const PAUSE_MINUTES = 60;

export interface SentRow {
  key: string;
  message: Message;
  /** It follows a pause, so its time is shown above it. */
  dated: boolean;
  /** It is the user's last, or their last to have been read. */
  hasReceipt: boolean;
  /** It is a notice that a later one has overtaken. */
  outdated: boolean;
}

type ThreadRow = SentRow | {key: string; unsent: Unsent};

const isNotice = ({kind}: Message) => kind !== 'text' && kind !== 'address';

/** A message keeps its row's key from the outbox, so that it doesn't jump once sent. */
export function toThreadRows(
  messages: Message[],
  unsent: Unsent[],
): ThreadRow[] {
  const own = messages.filter(message => message.mine && !isNotice(message));
  const withReceipt = [
    own.filter(({read_at}) => read_at).at(-1),
    unsent.length === 0 && own.at(-1),
  ];
  const lastNotice = messages.filter(isNotice).at(-1);
  const sent = messages.map((message, index) => {
    const before = messages[index - 1];
    return {
      key: message.send_key ?? message.id,
      message,
      dated:
        !before ||
        differenceInMinutes(message.created_at, before.created_at) >=
          PAUSE_MINUTES,
      hasReceipt: withReceipt.includes(message),
      outdated: isNotice(message) && message !== lastNotice,
    };
  });
  return [...sent, ...unsent.map(one => ({key: one.key, unsent: one}))];
}
