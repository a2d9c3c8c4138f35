import type { CameraService } from '~/services/camera';

// TODO: not implemented yet.
export const camera: CameraService = {};
