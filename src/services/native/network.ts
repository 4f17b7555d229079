import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The library's reachability probe would contact a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown.
    const isNowOnline = isConnected !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isNowOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
