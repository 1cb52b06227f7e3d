import {useEffect} from 'react';
import {isOnScreen} from '../navigation/targets';
import {useServices} from '../services/useServices';

/** Shows the pushes that arrive while the app is open, but none for the thread on screen. */
export function useShowPushes(): void {
  const {push} = useServices();

  useEffect(
    () =>
      push.onMessage(message => {
        if (message.data.type !== 'thread' || !isOnScreen(message.data)) {
          void push.showLocal(message);
        }
      }),
    [push],
  );
}
