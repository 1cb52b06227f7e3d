import {useIsRestoring} from '@tanstack/react-query';
import {useAppSelector} from '../store';
import {SignedInApp} from './SignedInApp';
import {SignInScreen} from './SignInScreen';
import {Splash} from './Splash';

export function SessionGate() {
  const {known, token} = useAppSelector(state => state.session);
  if (useIsRestoring() || !known) {
    return <Splash />;
  }
  return token ? <SignedInApp key={token} token={token} /> : <SignInScreen />;
}
