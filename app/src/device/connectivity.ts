import type { Unsubscribe } from '@forum/core/platform';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** The system closes a background app's sockets, so a return to the foreground is also a hint to reconnect. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const networkSubscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener(true);
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
