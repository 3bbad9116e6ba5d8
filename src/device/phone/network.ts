import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../system';

// Left on, netinfo pings a Google address every minute. This must come before its first use.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  isConnected: async () => (await NetInfo.refresh()).isConnected !== false,
};
