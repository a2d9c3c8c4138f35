import { createId } from '~/lib/ids';
import { MAX_LONG_EDGE_PX } from '~/lib/photos/photoSize';
import { readFileChunks, writeFileChunks } from '~/operations/fileStreams';
import type { ImageResizer } from '~/services/imageResizer';
import type { FakeEnvironment } from './simulation';

/** Copies the source into the cache directory, and reports it as a 4:3 image of maximum size. */
export function createFakeImageResizer({ files }: Pick<FakeEnvironment, 'files'>): ImageResizer {
  return {
    async resizeImage(sourceUri) {
      const uri = files.getCacheUri(`${createId()}.jpg`);
      await writeFileChunks(files, uri, (writeChunk) =>
        readFileChunks(files, sourceUri, writeChunk),
      );
      return { uri, width: MAX_LONG_EDGE_PX, height: (MAX_LONG_EDGE_PX * 3) / 4 };
    },
  };
}
