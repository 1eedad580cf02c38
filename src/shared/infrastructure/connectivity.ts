import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/shared/ports';

import { createEmitter } from './emitter';

export function createNativeConnectivity(): Connectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // NetInfo would poll a Google address for reachability. The API's own responses show that.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown.
    const isNowOnline = isConnected !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
