import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types/services';

export function createNetwork(): Network {
  // Only `isConnected` is read. By default, NetInfo polls a third party for `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
