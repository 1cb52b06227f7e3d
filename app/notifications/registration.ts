import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {api} from '../services/api/client';
import type {PushPermission} from '../services/ports/push';
import {useServices} from '../services/useServices';

const PERMISSION_KEY = ['push', 'permission'];

/** Read again on each return to the app, which may be from Settings. */
export function usePushPermission(): PushPermission | undefined {
  const {push} = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.permission(),
    networkMode: 'always',
    refetchOnWindowFocus: true,
  }).data;
}

/** Gives the server this phone's token. As a query, it waits out being offline. */
export function usePushRegistration(): void {
  const {push} = useServices();
  useQuery({
    queryKey: ['push', 'token'],
    enabled: usePushPermission() === 'granted',
    async queryFn() {
      const token = await push.register();
      if (token) {
        await api.put('/me/push-token', {token});
      }
      return token;
    },
  });
}

/** Call it when notifications first matter. The system asks only once. */
export function useAskForPush(): () => Promise<void> {
  const {push} = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    if ((await push.permission()) === 'unasked') {
      // Only the answer matters here: `usePushRegistration` fetches the token again.
      await Promise.allSettled([push.register()]);
    }
    await queryClient.invalidateQueries({queryKey: PERMISSION_KEY});
  }, [push, queryClient]);
}
