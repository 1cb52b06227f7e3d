import {AppState} from 'react-native';
import type {Subscribe} from '../ports/subscription';

/** iOS stops timers and drops connections in the background. This fires on the way back. */
export const onForeground: Subscribe = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};
