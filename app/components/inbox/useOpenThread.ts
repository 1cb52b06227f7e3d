import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {PostRef} from '../../../contract/posts';
import type {Thread} from '../../../contract/threads';
import {api} from '../../services/api/client';
import {threadQuery} from './queries';

/** Shows a thread that is at hand, so that its screen needn't wait for it. */
export function useShowThread(): (thread: Thread) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return thread => {
    queryClient.setQueryData(threadQuery(thread.id).queryKey, thread);
    navigation.navigate('Thread', {id: thread.id});
  };
}

/** Opens the user's thread about someone else's post, new or existing. */
export function useOpenThread() {
  const showThread = useShowThread();
  const {mutate, isPending} = useMutation({
    mutationFn: ({type, id}: PostRef) =>
      api.post<Thread>('/threads', {parent_type: type, parent_id: id}),
  });
  return {
    // Given here, it is skipped if the user has left the screen meanwhile.
    openThread: (post: PostRef) => mutate(post, {onSuccess: showThread}),
    isOpening: isPending,
  };
}
