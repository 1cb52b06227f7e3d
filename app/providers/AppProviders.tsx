import type {QueryClient} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import type {Services} from '../services/ports';
import {persistOptionsFor} from '../services/storage/queryCache';
import {ServicesProvider} from '../services/useServices';
import type {Store} from '../store';

interface Props {
  services: Services;
  store: Store;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({services, store, queryClient, children}: Props) {
  const [persistOptions] = useState(() => persistOptionsFor(services.storage));
  return (
    <ServicesProvider value={services}>
      <StoreProvider store={store}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={() => {
            void queryClient.invalidateQueries();
          }}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>{children}</KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </StoreProvider>
    </ServicesProvider>
  );
}
