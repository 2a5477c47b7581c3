import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import type { Connection, Network } from '../ports/network';

function connectionOf({ type, isInternetReachable }: NetworkState): Connection {
  if (!isInternetReachable) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'other';
}

export const createNetwork = (): Network => ({
  current: async () => connectionOf(await getNetworkStateAsync()),
  onChange(listener) {
    let last: Connection | undefined;
    // Android repeats an unchanged state whenever the signal's strength moves.
    const subscription = addNetworkStateListener((state) => {
      const connection = connectionOf(state);
      if (connection !== last) listener((last = connection));
    });
    return () => subscription.remove();
  },
});
