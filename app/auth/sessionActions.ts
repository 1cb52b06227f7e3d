import {Image} from 'expo-image';
import type {AuthProvider, SignedIn} from '../../contract/account';
import {api} from '../services/api/client';
import {hasCode} from '../services/api/errors';
import {QUERY_CACHE_KEY} from '../services/storage/queryCache';
import {UserStore} from '../services/storage/UserStore';
import type {Thunk} from '../store';
import {leavingChanged, sessionEnded, sessionStarted} from '../store/session';
import {showToast} from '../ui';
import {meQuery} from './me';

export const restoreSession: Thunk = async (
  dispatch,
  _getState,
  {services},
) => {
  const token = await services.tokenStore.read().catch(() => null);
  dispatch(token ? sessionStarted({token}) : sessionEnded());
};

export function signIn(provider: AuthProvider): Thunk {
  return async (dispatch, _getState, {services, queryClient}) => {
    const granted = await services.identity[provider].signIn();
    if (granted) {
      const {token, user} = await api.post<SignedIn>(
        `/auth/${provider}`,
        granted.credentials,
      );
      await services.tokenStore.write(token);
      queryClient.removeQueries();
      queryClient.setQueryData(meQuery.queryKey, user);
      dispatch(sessionStarted({token, suggestedName: granted.name}));
    }
  };
}

const forgetSession: Thunk = async (
  dispatch,
  _getState,
  {services, queryClient},
) => {
  dispatch(sessionEnded());
  queryClient.removeQueries();
  await Promise.allSettled([
    services.tokenStore.clear(),
    services.storage.removeItem(QUERY_CACHE_KEY),
  ]);
};

/** For when the server has ended the session. Drafts stay, for when the same user signs in again. */
export const dropSession: Thunk = async (dispatch, getState) => {
  const {token, leaving} = getState().session;
  if (token) {
    if (!leaving) {
      showToast('You’ve been signed out. Sign in again to carry on.', 'error');
    }
    await dispatch(forgetSession);
  }
};

/** Ends the session on the server first, or this phone would go on getting its pushes. */
function leave(
  tellServer: () => Promise<void>,
  provider: AuthProvider,
  farewell: 'signOut' | 'revoke',
): Thunk {
  return async (dispatch, _getState, {services}) => {
    // The socket can hear of the end before the answer comes.
    dispatch(leavingChanged(true));
    await tellServer().finally(() => dispatch(leavingChanged(false)));
    await dispatch(forgetSession);
    await Promise.allSettled([
      UserStore.eraseAll(services.storage),
      services.photoFiles.clear(),
      services.push.clear(),
      services.identity[provider][farewell]?.(),
      Image.clearDiskCache(),
    ]);
  };
}

async function endServerSession() {
  await api.post('/auth/sign-out').catch((error: unknown) => {
    if (!hasCode(error, 'no_session')) {
      throw error;
    }
  });
}

export const signOut = (provider: AuthProvider) =>
  leave(endServerSession, provider, 'signOut');

export const deleteAccount = (provider: AuthProvider) =>
  leave(() => api.delete('/me'), provider, 'revoke');
