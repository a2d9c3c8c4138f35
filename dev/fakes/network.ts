import type { NetworkService } from '~/services/network';
import type { FakeEnvironment } from './simulation';

// TODO: not implemented yet.
export function createFakeNetwork(_environment: FakeEnvironment): NetworkService {
  return {};
}
