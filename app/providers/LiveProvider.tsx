import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {LIVE_PATH} from '../../contract/live';
import {LiveClientProvider} from '../services/live/hooks';
import {LiveClient} from '../services/live/LiveClient';
import {useForeground} from '../services/useForeground';
import {useOnline} from '../services/useOnline';
import {useServices} from '../services/useServices';

interface Props {
  token: string;
  onSessionEnded(): void;
  children: ReactNode;
}

/** Holds the socket open while the app is in front and online, and refetches after a gap. */
export function LiveProvider({token, onSessionEnded, children}: Props) {
  const {openSocket, serverUrl} = useServices();
  const queryClient = useQueryClient();
  const online = useOnline();
  const inFront = useForeground();
  const [client] = useState(
    () =>
      new LiveClient({
        openSocket,
        url: serverUrl.replace(/^http/, 'ws') + LIVE_PATH,
        token,
        onSessionEnded,
        onReconnected: () => queryClient.invalidateQueries(),
      }),
  );

  useEffect(() => {
    if (online && inFront) {
      client.start();
      return () => client.stop();
    }
  }, [client, online, inFront]);

  return <LiveClientProvider value={client}>{children}</LiveClientProvider>;
}
