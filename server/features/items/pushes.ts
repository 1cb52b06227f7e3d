import type {PushMessage} from '../../../contract/push';

interface Named {
  id: string;
  title: string;
}

export function reportedGonePush({id, title}: Named): PushMessage {
  return {
    title: 'Neighbours say it’s gone',
    body: `“${title}” is off the map. If it’s still out there, you can post it again.`,
    data: {type: 'item', id},
  };
}
