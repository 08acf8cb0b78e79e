import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/**
 * Reports whether the device has a network, now and at each change. It is only a hint.
 * `isInternetReachable` is left out, since it can be false while the server answers.
 */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  let last = '';
  const report = ({ isConnected, type }: NetworkState) => {
    // Android also reports each change of signal strength, which must not cut a retry's wait short.
    const state = `${isConnected} ${type}`;
    if (state !== last) onChange(isConnected !== false);
    last = state;
  };
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
