import {useMutation, useQueryClient} from '@tanstack/react-query';
import {without} from 'es-toolkit';
import {useCallback, useEffect, useMemo} from 'react';
import {z} from 'zod';
import type {Message} from '../../../../contract/messages';
import {useAskForPush} from '../../../notifications/registration';
import {api, newIdempotencyKey} from '../../../services/api/client';
import {retryIfPassing} from '../../../services/api/errors';
import {createCell, useCell} from '../../../services/cell';
import {useStored, useUserStore} from '../../../services/storage/hooks';
import {storeSentMessage} from '../cache';

const outboxSchema = z.array(z.object({key: z.string(), body: z.string()}));
type Written = z.output<typeof outboxSchema>[number];

export interface Unsent extends Written {
  failed: boolean;
}

export interface Outbox {
  unsent: Unsent[];
  send(body: string): void;
  retry(message: Written): void;
  discard(key: string): void;
}

/** Sending outlives the screen but not the app, so after a restart the rest have failed. */
const keysInFlight = createCell<string[]>([]);

/** Keeps each message on the phone until the server is known to have it. */
export function useOutbox(threadId: string, delivered: Message[]): Outbox {
  const queryClient = useQueryClient();
  const store = useUserStore();
  const askForPush = useAskForPush();
  const name = `outbox/${threadId}`;
  const [written] = useStored(name, outboxSchema);
  const inFlight = useCell(keysInFlight);

  const discard = useCallback(
    (key: string) => {
      const left = store
        .read(name, outboxSchema)
        ?.filter(one => one.key !== key);
      store.write(name, left?.length ? left : undefined);
    },
    [store, name],
  );

  const {mutate} = useMutation({
    // One at a time, so that they arrive in the order that they were written.
    scope: {id: name},
    mutationFn: ({body, key}: Written) =>
      api.post<Message>(`/threads/${threadId}/messages`, {body}, key),
    retry: retryIfPassing,
    onSuccess(message, {key}) {
      storeSentMessage(queryClient, message);
      discard(key);
      void askForPush();
    },
    onSettled: (_message, _error, {key}) =>
      keysInFlight.set(without(keysInFlight.get(), key)),
  });

  const deliveredKeys = useMemo(
    () => new Set(delivered.map(({send_key}) => send_key)),
    [delivered],
  );
  useEffect(() => {
    written
      ?.filter(({key}) => deliveredKeys.has(key))
      .forEach(({key}) => discard(key));
  }, [written, deliveredKeys, discard]);

  const unsent = useMemo(
    () =>
      (written ?? [])
        .filter(({key}) => !deliveredKeys.has(key))
        .map(one => ({...one, failed: !inFlight.includes(one.key)})),
    [written, deliveredKeys, inFlight],
  );

  function retry(message: Written) {
    keysInFlight.set([...keysInFlight.get(), message.key]);
    mutate(message);
  }

  function send(body: string) {
    const message = {key: newIdempotencyKey(), body: body.trim()};
    retry(message);
    store.write(name, [...(store.read(name, outboxSchema) ?? []), message]);
  }

  return {unsent, send, retry, discard};
}
