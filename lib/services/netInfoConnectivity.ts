import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/lib/services/Services';

// The sync loop's own requests show whether the server is reachable, so no third party is polled.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoConnectivity: Connectivity = {
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
