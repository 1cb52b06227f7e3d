import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useMe} from '../../../auth/me';

interface Handlers<Saved> {
  onSuccess(): void;
  onError(error: Error): void;
  /** Unlike the others, not called if the screen has been left. */
  onSaved(post: Saved): void;
}

/**
 * Follows a draft on its way to the server. That outlives its form, so a form
 * opened meanwhile follows it too, rather than offer a post as a draft.
 */
export function useSending<Saved>(
  draftName: string,
  {onSaved, ...handlers}: Handlers<Saved>,
) {
  const mutations = useQueryClient().getMutationCache();
  const mutationKey = [useMe().id, draftName];
  const {mutate, reset, isPending, error} = useMutation({
    ...handlers,
    mutationKey,
    mutationFn: (sending: Promise<Saved>) => sending,
    meta: {showsOwnError: true},
  });

  const follow = (sending: Promise<Saved>) =>
    mutate(sending, {onSuccess: saved => onSaved(saved)});

  const rejoin = useEffectEvent(() => {
    const underWay = mutations.find<Saved, Error, Promise<Saved>>({
      mutationKey,
      status: 'pending',
    });
    if (underWay?.state.variables) {
      follow(underWay.state.variables);
    }
  });
  useEffect(() => rejoin(), []);

  return {follow, reset, isPending, error};
}
