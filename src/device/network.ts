import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';

export interface Network {
  isOnline(): Promise<boolean>;
  isWifiOrEthernet(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

/** A VPN can hide that a phone is on mobile data. A browser reports no connection type at all. */
async function isWifiOrEthernet(): Promise<boolean> {
  const { type, isConnected } = await getNetworkStateAsync();
  if (Platform.OS === 'web') return isConnected === true;
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
}

/**
 * Only `isConnected` is used. Android derives `isInternetReachable` from a probe to Google, which
 * fails in mainland China on a working connection.
 */
export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  isWifiOrEthernet,
  addListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
