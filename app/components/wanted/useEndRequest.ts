import {useMutation} from '@tanstack/react-query';
import type {RemovedPost} from '../../../contract/postFeeds';
import type {WantedRequest} from '../../../contract/requests';
import {api} from '../../services/api/client';
import {confirm, showToast} from '../../ui';
import {useStoreRequest} from './queries';

const ENDINGS = {
  fulfilled: {
    title: 'Found one?',
    message: 'Your request will leave the board. Your conversations carry on.',
    confirmLabel: 'Yes, it’s fulfilled',
    done: 'Lovely. That’s one more thing kept out of landfill.',
  },
  closed: {
    title: 'Close this request?',
    message: 'It will leave the board, and stay in My posts.',
    confirmLabel: 'Yes, close it',
    done: 'Your request is closed',
  },
  deleted: {
    title: 'Delete this request?',
    message: 'This can’t be undone.',
    confirmLabel: 'Delete request',
    destructive: true,
    done: 'Your request is deleted',
  },
};

type Ending = keyof typeof ENDINGS;

async function send(
  id: string,
  ending: Ending,
): Promise<WantedRequest | RemovedPost> {
  if (ending !== 'deleted') {
    return api.post(`/requests/${id}/${ending}`);
  }
  await api.delete(`/requests/${id}`);
  return {id, status: 'removed'};
}

/** No ending can be undone, so each asks first. */
export function useEndRequest(onDeleted?: () => void) {
  const store = useStoreRequest();
  const {mutate, isPending} = useMutation({
    mutationFn: ({id, ending}: {id: string; ending: Ending}) =>
      send(id, ending),
    onSuccess(request, {ending}) {
      if (ending === 'deleted') {
        onDeleted?.();
      }
      store(request);
      showToast(ENDINGS[ending].done);
    },
  });

  function askToEnd(id: string, ending: Ending) {
    confirm({...ENDINGS[ending], onConfirm: () => mutate({id, ending})});
  }

  return {askToEnd, isEnding: isPending};
}
