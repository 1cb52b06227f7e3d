import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {describe, expect, it, vi} from 'vitest';
import {clock} from '../../app/services/device/clock';
import {createConnectivity} from '../../app/services/device/connectivity';

vi.mock('react-native', async () => ({
  AppState: (await import('./nativeEvents')).nativeEvents(),
}));
vi.mock('@react-native-community/netinfo', () => ({
  default: {configure: vi.fn(), addEventListener: vi.fn(), refresh: vi.fn()},
}));
vi.useFakeTimers();

describe('connectivity', () => {
  const SERVER = 'https://kerbfind.example';

  it('probes Kerbfind’s own server, and again on a return to the app', () => {
    createConnectivity(SERVER);
    expect(NetInfo.configure).toHaveBeenCalledWith({
      reachabilityUrl: `${SERVER}/healthz`,
    });
    AppState.emit('change', 'background');
    expect(NetInfo.refresh).not.toHaveBeenCalled();
    AppState.emit('change', 'active');
    expect(NetInfo.refresh).toHaveBeenCalled();
  });

  it.each([
    [{isConnected: null, isInternetReachable: null}, true],
    [{isConnected: true, isInternetReachable: null}, true],
    [{isConnected: true, isInternetReachable: true}, true],
    [{isConnected: true, isInternetReachable: false}, false],
    [{isConnected: false, isInternetReachable: null}, false],
  ])('reads %j as online: %s', (state, online) => {
    NetInfo.addEventListener.mockImplementation(tell => tell(state));
    const listener = vi.fn();
    createConnectivity(SERVER).onChange(listener);
    expect(listener).toHaveBeenCalledExactlyOnceWith(online);
  });
});

describe('the clock', () => {
  it('ticks by itself and on a return to the app, until the listener leaves', () => {
    const listener = vi.fn();
    const leave = clock.onTick(listener);
    vi.advanceTimersToNextTimer();
    AppState.emit('change', 'active');
    leave();
    vi.advanceTimersToNextTimer();
    AppState.emit('change', 'active');
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
