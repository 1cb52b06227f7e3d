import {useEffect, useEffectEvent} from 'react';
import type {ClientFrame, ServerFrame} from '../../../contract/live';
import {createProvidedValue} from '../providedValue';
import type {LiveClient} from './LiveClient';

const [LiveClientProvider, useLiveClient] =
  createProvidedValue<LiveClient>('the socket');
export {LiveClientProvider};

type FrameOf<Type> = Extract<ServerFrame, {type: Type}>;

export function useLiveFrame<Type extends ServerFrame['type']>(
  type: Type,
  listener: (frame: FrameOf<Type>) => void,
): void {
  const client = useLiveClient();
  const isWanted = (frame: ServerFrame): frame is FrameOf<Type> =>
    frame.type === type;
  const onFrame = useEffectEvent((frame: ServerFrame) => {
    if (isWanted(frame)) {
      listener(frame);
    }
  });
  useEffect(() => client.onFrame(frame => onFrame(frame)), [client]);
}

/** Sends a subscription whenever its content changes, and after each reconnect. */
export function useLiveSubscription(frame: ClientFrame | null): void {
  const client = useLiveClient();
  const json = frame && JSON.stringify(frame);
  useEffect(() => {
    if (json) {
      return client.keepSending(JSON.parse(json));
    }
  }, [client, json]);
}
