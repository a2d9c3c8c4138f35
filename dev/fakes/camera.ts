import type { CameraService } from '~/services/camera';
import type { FakeEnvironment } from './simulation';

// TODO: not implemented yet.
export function createFakeCamera(_environment: FakeEnvironment): CameraService {
  return {};
}
