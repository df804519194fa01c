import { useNetworkState } from 'expo-network';

/** False until the system has said otherwise. */
export function useIsOnline() {
  const { isConnected, isInternetReachable } = useNetworkState();
  return isConnected === true && isInternetReachable !== false;
}
