import { addNetworkStateListener, getIpAddressAsync } from 'expo-network';
import { isUsableAddress } from '~/lib/http/ipAddress';
import type { NetworkService } from '~/services/network';

export const network: NetworkService = {
  // The network type describes only the default route, which is cellular on a Wi-Fi without
  // internet access. `getIpAddressAsync` reads the Wi-Fi interface regardless of that route.
  getWifiAddress: () =>
    getIpAddressAsync().then(
      (address) => (isUsableAddress(address) ? address : null),
      () => null,
    ),

  subscribe(onChange) {
    const subscription = addNetworkStateListener(onChange);
    return () => subscription.remove();
  },
};
