import type { ImageResizer } from '~/services/imageResizer';
import type { FakeEnvironment } from './simulation';

// TODO: not implemented yet.
export function createFakeImageResizer(_environment: FakeEnvironment): ImageResizer {
  return {};
}
