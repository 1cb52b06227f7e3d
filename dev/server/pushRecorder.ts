import type {PushMessage} from '../../contract/push';
import type {PushSender} from '../../server/ports/pushSender';

export interface PushRecorder extends PushSender {
  pushes: (PushMessage & {token: string})[];
}

/** Keeps what APNs would have been sent. */
export function createPushRecorder(): PushRecorder {
  const pushes: PushRecorder['pushes'] = [];
  return {
    pushes,
    async send(token, message) {
      pushes.push({token, ...message});
      return 'sent';
    },
  };
}
