import {useMutation, useQueryClient} from '@tanstack/react-query';
import {nameOf} from '../../../../contract/posts';
import type {Thread} from '../../../../contract/threads';
import {api} from '../../../services/api/client';
import {confirm, type Question} from '../../../ui';
import {storeHandoverStep} from '../cache';

function useConfirmedRemoval(
  path: string,
  question: Omit<Question, 'onConfirm'>,
) {
  const queryClient = useQueryClient();
  const {mutate, isPending} = useMutation({
    mutationFn: () => api.delete<Thread>(path),
    onSuccess: thread => storeHandoverStep(queryClient, thread),
  });
  const ask = () =>
    confirm({...question, destructive: true, onConfirm: mutate});
  return {ask, isPending};
}

export function useRelease({id, person, mine, shared_place}: Thread) {
  const caution =
    mine && shared_place
      ? ' Your address stays shared until you withdraw it.'
      : '';
  return useConfirmedRemoval(`/threads/${id}/reservation`, {
    title: 'Release the reservation?',
    message: `${person?.display_name ?? 'The giver'} will be told, and anyone else who asked will hear that it’s free again.${caution}`,
    confirmLabel: 'Release',
    cancelLabel: 'Keep it',
  });
}

export function useWithdrawAddress({id, person}: Thread) {
  return useConfirmedRemoval(`/threads/${id}/share-address`, {
    title: 'Withdraw your address?',
    message: `Kerbfind will stop showing it to ${nameOf(person)}, though they may already have seen it.`,
    confirmLabel: 'Withdraw',
  });
}
