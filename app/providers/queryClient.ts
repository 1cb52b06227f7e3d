import {
  focusManager,
  MutationCache,
  notifyManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {explain, retryIfPassing} from '../services/api/errors';
import type {Connectivity} from '../services/ports/connectivity';
import {showToast} from '../ui';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the answer on the phone, for a warm or offline start. */
    queryMeta: {persist?: boolean};
    /** A failure is shown in a toast, unless the screen `showsOwnError`. */
    mutationMeta: {showsOwnError?: boolean};
  }
}

export function createQueryClient(connectivity: Connectivity): QueryClient {
  // With the default timer, a quick second tap finds a button not yet busy.
  notifyManager.setScheduler(notify => Promise.resolve().then(notify));
  onlineManager.setEventListener(connectivity.onChange);
  focusManager.setEventListener(setFocused => {
    // A permission prompt makes the app "inactive", and it keeps running.
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      // The socket reconnects in the foreground, and that refetches everything.
      queries: {retry: retryIfPassing, refetchOnWindowFocus: false},
      // A write fails at once when offline. Held back, it could surprise hours later.
      mutations: {networkMode: 'always'},
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.showsOwnError) {
          showToast(explain(error), 'error');
        }
      },
    }),
  });
}
