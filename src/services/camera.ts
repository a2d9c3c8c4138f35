// TODO: not implemented yet.
export type CameraService = object;
