// TODO: not implemented yet.
export type ImageResizer = object;
