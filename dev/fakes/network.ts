import type { NetworkService } from '~/services/network';
import type { FakeEnvironment } from './simulation';

/** Reserved for documentation (RFC 5737), so it is no real device's address. */
const PHONE_ADDRESS = '192.0.2.10';

export function createFakeNetwork({ simulation }: FakeEnvironment): NetworkService {
  return {
    getWifiAddress: async () => (simulation.getState().isWifiConnected ? PHONE_ADDRESS : null),
    subscribe: (onChange) => simulation.subscribe(onChange),
  };
}
