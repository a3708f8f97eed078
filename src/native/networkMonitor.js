import NetInfo from '@react-native-community/netinfo';

// API responses decide reachability, so NetInfo's third-party probe is off.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkMonitor = {
  // `isConnected` is null while unknown, which must not block requests.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),

  refresh: async () => {
    await NetInfo.refresh();
  },
};
