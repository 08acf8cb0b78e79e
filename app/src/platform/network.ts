import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/**
 * Reports whether the device has a network, now and at each change. It is only a hint.
 * `isInternetReachable` is left out, since it can be false while the server answers.
 */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
