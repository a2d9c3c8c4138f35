import type { TcpService } from '~/services/tcp';
import type { FakeEnvironment } from './simulation';

// TODO: not implemented yet.
export function createFakeTcp(_environment: FakeEnvironment): TcpService {
  return {};
}
