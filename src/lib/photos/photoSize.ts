export const MAX_LONG_EDGE_PX = 2048;

export interface Size {
  width: number;
  height: number;
}

/**
 * Returns the new length of the long edge, or null if the image is small enough. The other edge
 * is left out so that the resizer keeps the aspect ratio.
 */
export function getResizeTarget({ width, height }: Size): Partial<Size> | null {
  if (Math.max(width, height) <= MAX_LONG_EDGE_PX) return null;
  return width >= height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX };
}
