import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { logUnexpectedError } from '@/utils/app-error';

export interface NetworkService {
  /** Reports the current state and every change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetwork: NetworkService = {
  subscribe(listener) {
    let isSubscribed = true;
    // `isInternetReachable` is ignored because the server may be on the local network.
    function reportState({ isConnected }: NetworkState): void {
      if (isSubscribed) listener(isConnected !== false);
    }
    getNetworkStateAsync().then(reportState, logUnexpectedError);
    const subscription = addNetworkStateListener(reportState);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
