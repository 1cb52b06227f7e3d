import {useQuery, useQueryClient} from '@tanstack/react-query';
import {ProfileSetupScreen} from '../components/profile/ProfileSetupScreen';
import {Navigation} from '../navigation/Navigation';
import {usePushRegistration} from '../notifications/registration';
import {useShowPushes} from '../notifications/useShowPushes';
import {LiveProvider} from '../providers/LiveProvider';
import {UserStorage} from '../providers/UserStorage';
import {useLiveFrame} from '../services/live/hooks';
import {useAppDispatch} from '../store';
import {QueryFallback, Screen} from '../ui';
import {CurrentMe} from './CurrentMe';
import {meQuery} from './me';
import {dropSession} from './sessionActions';
import {Splash} from './Splash';

/** These go on during Profile setup too. */
function SessionEffects() {
  const queryClient = useQueryClient();
  useLiveFrame('me.updated', () => queryClient.invalidateQueries(meQuery));
  usePushRegistration();
  useShowPushes();
  return null;
}

export function SignedInApp({token}: {token: string}) {
  const dispatch = useAppDispatch();
  const query = useQuery(meQuery);
  const me = query.data;
  if (!me) {
    return (
      <Screen plain>
        <QueryFallback query={query} skeleton={<Splash />} />
      </Screen>
    );
  }
  return (
    <CurrentMe me={me}>
      <LiveProvider token={token} onSessionEnded={() => dispatch(dropSession)}>
        <UserStorage key={me.id} userId={me.id}>
          <SessionEffects />
          {me.display_name ? <Navigation /> : <ProfileSetupScreen />}
        </UserStorage>
      </LiveProvider>
    </CurrentMe>
  );
}
