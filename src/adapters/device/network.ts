import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity, Network } from '../network';
import { openSocket } from './socket';

function createConnectivity(): Connectivity {
  // The reachability probe would contact a Google address; failed API requests tell us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore<boolean>(() => true);
  // `isConnected` is null until the system has answered.
  NetInfo.addEventListener(state => isOnlineStore.setState(state.isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}

export function createNetwork(): Network {
  return {
    // A browser's `fetch` throws when it is called as a method of another object.
    fetch: (input, init) => fetch(input, init),
    openSocket,
    connectivity: createConnectivity(),
  };
}
