import type {PushMessage} from '../../contract/push';

export interface PushSender {
  /** Rejects when it is worth trying again. */
  send(token: string, message: PushMessage): Promise<'sent' | 'dead_token'>;
}
