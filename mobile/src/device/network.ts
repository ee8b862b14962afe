import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Tells what the phone believes of its connection, now and at each change. It is often wrong, both ways. */
export function watchNetwork(tell: (connected: boolean) => void): () => void {
  const report = (state: NetworkState): void => tell(state.isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
