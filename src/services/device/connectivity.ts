import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../places';

export function createConnectivity(): Connectivity {
  // The reachability probe would poll a Google server every 60 s.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, and `isInternetReachable` is false without the probe.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false)),
  };
}
