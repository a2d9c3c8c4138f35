import type { SharedDirectoryService } from '~/services/sharedDirectory';
import type { FakeEnvironment } from './simulation';

// TODO: not implemented yet.
export function createFakeSharedDirectory(_environment: FakeEnvironment): SharedDirectoryService {
  return {};
}
