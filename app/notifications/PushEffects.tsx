import {useEffect} from 'react';
import {isOnScreen} from '../navigation/targets';
import {useServices} from '../services/useServices';
import {usePushRegistration} from './registration';

export function PushEffects() {
  const {push} = useServices();
  usePushRegistration();
  useEffect(
    () =>
      push.onMessage(message => {
        if (message.data.type !== 'thread' || !isOnScreen(message.data)) {
          void push.showLocal(message);
        }
      }),
    [push],
  );
  return null;
}
