import type { Photo } from '~/lib/entities';
import { SAMPLE_PICTURE_NAMES } from '../records/samplePictures';
import { browserFiles, writeBlob } from './browserFiles';

/** Writes the sample pictures, in turn, as the files of `photos`. Returns them with their sizes. */
export async function writeSamplePhotoFiles(photos: readonly Photo[]): Promise<Photo[]> {
  if (photos.length === 0) return [];
  const pictures = await Promise.all(
    SAMPLE_PICTURE_NAMES.map(async (name) => (await fetch(`/pictures/${name}`)).blob()),
  );
  return Promise.all(
    photos.map(async (photo, index) => {
      const picture = pictures[index % pictures.length] ?? new Blob();
      await writeBlob(browserFiles.getStorageUri(photo.fileUri), picture);
      return { ...photo, byteCount: picture.size };
    }),
  );
}
