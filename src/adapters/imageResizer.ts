import type { ImageResizer } from '~/services/imageResizer';

// TODO: not implemented yet.
export const imageResizer: ImageResizer = {};
