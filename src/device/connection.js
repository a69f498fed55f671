import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

// By default NetInfo polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(isOnline)` now and on each change. Returns the function that unsubscribes. */
export function watchConnection(onChange) {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Android reports reachability natively. Elsewhere it is always false with the poll off.
    const isUnreachable = Platform.OS === 'android' && isInternetReachable === false;
    onChange(isConnected !== false && !isUnreachable);
  });
}
