import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../ports/connectivity';
import {onForeground} from './foreground';

export function createConnectivity(serverUrl: string): Connectivity {
  // Left alone it would probe Google. Configuring drops listeners, so it comes first.
  NetInfo.configure({reachabilityUrl: `${serverUrl}/healthz`});
  onForeground(() => NetInfo.refresh());

  return {
    onChange: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // Each is null until it is known.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
