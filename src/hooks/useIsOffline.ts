import { useNetworkState } from 'expo-network';

/** Returns false until the network state is known. */
export function useIsOffline(): boolean {
  const { isConnected, isInternetReachable } = useNetworkState();
  return isConnected === false || isInternetReachable === false;
}
