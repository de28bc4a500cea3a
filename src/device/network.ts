import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
  isCellular(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

/**
 * Only `isConnected` is used. Android derives `isInternetReachable` from a probe to Google, which
 * fails in mainland China on a working connection.
 */
export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  isCellular: async () => (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR,
  addListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
