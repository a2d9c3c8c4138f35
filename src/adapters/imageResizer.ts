import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { getResizeTarget } from '~/lib/photos/photoSize';
import type { ImageResizer } from '~/services/imageResizer';

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

export const imageResizer: ImageResizer = {
  async resizeImage(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Only a rendered image reports its size with the EXIF orientation applied.
      original = await context.renderAsync();
      const target = getResizeTarget(original);
      if (target) resized = await context.resize(target).renderAsync();
      return await (resized ?? original).saveAsync(SAVE_OPTIONS);
    } finally {
      // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
