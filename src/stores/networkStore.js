// Whether the device has a connection.
import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { device } from '../services/device.js';

export const useNetwork = create(() => ({ isOnline: true }));

export const useOnline = () => useNetwork((network) => network.isOnline);

export function watchNetwork() {
  // NetInfo's default probe asks Google, which China cannot reach. Our own requests are the probe.
  NetInfo.configure({
    reachabilityUrl: `${device.apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  NetInfo.addEventListener(({ isConnected }) =>
    useNetwork.setState({ isOnline: isConnected !== false }),
  );
}
