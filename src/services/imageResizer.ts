import type { Size } from '~/lib/photos/photoSize';

export interface ResizedImage extends Size {
  /** A new temporary file, which the caller moves or deletes. */
  uri: string;
}

export interface ImageResizer {
  /** Writes an upright JPEG whose long edge is at most `MAX_LONG_EDGE_PX`. It never enlarges. */
  resizeImage(sourceUri: string): Promise<ResizedImage>;
}
