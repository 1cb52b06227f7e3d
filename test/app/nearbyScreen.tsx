import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, render} from '@testing-library/react';
import {useImperativeHandle} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {vi} from 'vitest';
import {MeProvider} from '../../app/auth/me';
import {NearbyScreen} from '../../app/components/nearby/NearbyScreen';
import {api} from '../../app/services/api/client';
import {createCell} from '../../app/services/cell';
import {LiveClientProvider} from '../../app/services/live/hooks';
import {LiveClient} from '../../app/services/live/LiveClient';
import {ServicesProvider} from '../../app/services/useServices';
import {createStore} from '../../app/store';
import {createScriptedSocket} from './scriptedSocket';

const {here, nothing, passThrough} = vi.hoisted(() => ({
  here: {lat: -33.87, lng: 151},
  nothing: () => null,
  passThrough: ({children}) => children,
}));

// Libraries that need a phone or a bundler, and the other features on this screen.
vi.mock('@react-native-vector-icons/ionicons/static', () => ({
  Ionicons: nothing,
}));
vi.mock('@react-navigation/native', () => ({
  useNavigation: nothing,
  useIsFocused: () => true,
  useScrollToTop: nothing,
}));
vi.mock('@shopify/flash-list', async () => ({
  FlashList: (await import('react-native')).FlatList,
}));
vi.mock('expo-image', () => ({Image: nothing}));
vi.mock('react-native', async importOriginal => ({
  ...(await importOriginal()),
  useWindowDimensions: () => ({width: 390, height: 844}),
}));
vi.mock('react-native-keyboard-controller', () => ({
  KeyboardAvoidingView: passThrough,
}));
vi.mock('react-native-modal', () => ({}));
vi.mock('react-native-reanimated', () => ({useReducedMotion: () => true}));
vi.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({top: 0, bottom: 0}),
}));
vi.mock('react-native-svg', () =>
  Object.fromEntries(
    ['default', 'Defs', 'LinearGradient', 'Path', 'Rect', 'Stop'].map(name => [
      name,
      nothing,
    ]),
  ),
);
vi.mock('react-native-toast-message', () => ({}));
vi.mock('../../app/components/filters/FilterBar', () => ({FilterBar: nothing}));
vi.mock('../../app/components/places/LocationBanner', () => ({
  LocationBanner: nothing,
}));
vi.mock('../../app/components/places/useOrigin', () => ({
  useOrigin: () => ({point: here, source: 'device', status: 'found'}),
}));

export const HERE = here;

export const wait = ms => act(() => vi.advanceTimersByTimeAsync(ms));

/** The real Map tab on a scripted socket. `answer(path, query)` plays the API. Needs fake timers. */
export async function showNearbyScreen(answer) {
  const socket = createScriptedSocket();
  const client = new LiveClient({
    openSocket: socket.openSocket,
    url: '',
    token: 'a',
  });
  const get = vi
    .spyOn(api, 'get')
    .mockImplementation(async (...call) => answer(...call));
  const markersDrawn = vi.fn();
  const mapDrawn = vi.fn();
  const maps = {
    Circle: nothing,
    Marker({accessibilityLabel, lat, onPress}) {
      markersDrawn(accessibilityLabel);
      return (
        <mark data-lat={lat} onClick={onPress}>
          {accessibilityLabel}
        </mark>
      );
    },
    View: function View({ref, onRegionChange, children}) {
      useImperativeHandle(ref, () => ({moveTo: onRegionChange}));
      mapDrawn();
      return children;
    },
  };
  const locate = vi.fn(async () => ({status: 'unavailable'}));
  const ticks = createCell(null);
  const clock = {now: () => new Date(), onTick: ticks.subscribe};

  const {container} = render(
    <ServicesProvider value={{maps, clock, locator: {locate}}}>
      <StoreProvider store={createStore({})}>
        <QueryClientProvider client={new QueryClient()}>
          <MeProvider value={{is_pro: false}}>
            <LiveClientProvider value={client}>
              <NearbyScreen />
            </LiveClientProvider>
          </MeProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesProvider>,
  );
  client.start();
  socket.latest().accept();
  await wait(1000);
  await wait(1000);
  [get, markersDrawn, mapDrawn].forEach(spy => spy.mockClear());

  return {
    get,
    locate,
    markersDrawn,
    mapDrawn,
    sent: socket.latest().sent,
    tick: () => act(() => ticks.set(null)),
    emit: (...frames) => act(() => socket.latest().emit(...frames)),
    markers: () =>
      [...container.querySelectorAll('mark')]
        .map(mark => mark.textContent)
        .filter(label => label !== 'You are here')
        .sort(),
  };
}
