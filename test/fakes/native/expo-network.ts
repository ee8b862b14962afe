import type * as Network from 'expo-network';

const listeners = new Set<(state: Network.NetworkState) => void>();
let state: Network.NetworkState = { isConnected: true };

export function setConnected(isConnected: boolean): void {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}

export const getNetworkStateAsync: typeof Network.getNetworkStateAsync = async () => state;

export const addNetworkStateListener: typeof Network.addNetworkStateListener = (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
