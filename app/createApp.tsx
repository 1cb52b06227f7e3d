import type {ComponentType} from 'react';
import {StatusBar} from 'react-native';
import {SessionGate} from './auth/SessionGate';
import {dropSession, restoreSession} from './auth/sessionActions';
import {CrashBoundary} from './navigation/CrashBoundary';
import {IncomingTargets} from './navigation/IncomingTargets';
import {AppProviders} from './providers/AppProviders';
import {createQueryClient} from './providers/queryClient';
import {connectApi} from './services/api/client';
import type {Services} from './services/ports';
import {createStore} from './store';
import {DialogHost} from './ui/DialogHost';
import {Toasts} from './ui/toasts';

/** The whole app, on the services that an entry point chose. */
export function createApp(services: Services): ComponentType {
  const queryClient = createQueryClient(services.connectivity);
  const store = createStore({services, queryClient});
  connectApi({
    serverUrl: services.serverUrl,
    currentToken: () => store.getState().session.token,
    onSessionEnded: () => store.dispatch(dropSession),
  });
  void store.dispatch(restoreSession);

  return function Kerbfind() {
    return (
      <AppProviders services={services} store={store} queryClient={queryClient}>
        <StatusBar barStyle="default" />
        <IncomingTargets />
        <CrashBoundary>
          <SessionGate />
        </CrashBoundary>
        <DialogHost />
        <Toasts />
      </AppProviders>
    );
  };
}
