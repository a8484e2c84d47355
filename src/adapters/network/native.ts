import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from './types';

export function createNativeNetwork(): NetworkAdapter {
  // By default NetInfo probes a third-party URL. Reachability comes from the app's own requests.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousInterface: string | undefined;
      // NetInfo also emits on subscription and on detail changes such as signal strength.
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const currentInterface = isConnected === false ? 'none' : type;
        const hasChanged =
          previousInterface !== undefined && currentInterface !== previousInterface;
        previousInterface = currentInterface;
        if (hasChanged) listener(isConnected !== false);
      });
    },
  };
}
