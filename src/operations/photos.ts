/**
 * A photo file's life cycle: `stagePhoto` moves the camera's file into permanent storage,
 * `savePhoto` replaces that original with a resized JPEG, and `deletePhoto` removes either.
 */
import { deletePendingPhoto, upsertPendingPhoto } from '~/db/pendingPhotos';
import { insertPhoto } from '~/db/photos';
import { deleteEntity } from '~/db/table';
import { PHOTOS } from '~/db/tables';
import type { PendingPhoto } from '~/lib/photos/pendingPhoto';
import type { FileService } from '~/services/files';
import type { ImageResizer } from '~/services/imageResizer';
import type { RecordStorage } from './recordStorage';

const JPEG_END_MARKER = [0xff, 0xd9];

/** Makes the file at `captureUri` survive a termination. After a failure it is still there. */
export async function stagePhoto(
  { database, files }: RecordStorage,
  photo: PendingPhoto,
  captureUri: string,
): Promise<void> {
  await database.write((transaction) => upsertPendingPhoto(transaction, photo), { isSilent: true });
  await files.moveFile(captureUri, files.getStorageUri(photo.fileUri));
}

/**
 * Returns the size of the JPEG at `uri`, and rejects if it is truncated. On Android, the resizer
 * ignores the result of `Bitmap.compress`, so it can resolve although the disk filled.
 */
async function getCompleteByteCount(files: FileService, uri: string): Promise<number> {
  const reader = await files.openReader(uri);
  try {
    const { length } = JPEG_END_MARKER;
    const lastBytes = await reader.readBytes(Math.max(0, reader.byteCount - length), length);
    if (JPEG_END_MARKER.every((byte, index) => byte === lastBytes[index])) return reader.byteCount;
    throw new Error(`ENOSPC: JPEG at ${uri} is truncated after ${reader.byteCount} bytes`);
  } finally {
    await reader.close();
  }
}

/** Resizes a staged photo and inserts its row. After a failure the photo is still staged. */
export async function savePhoto(
  storage: RecordStorage,
  imageResizer: ImageResizer,
  photo: PendingPhoto,
): Promise<void> {
  const { database, files } = storage;
  const originalUri = files.getStorageUri(photo.fileUri);
  // The photo was deleted while it waited, or the app was terminated inside `stagePhoto`.
  if ((await files.getByteCount(originalUri)) === null) return deletePhoto(storage, photo.id);

  const { uri, width, height } = await imageResizer.resizeImage(originalUri);
  try {
    const fileUri = `photos/${photo.id}.jpg`;
    const file = { fileUri, width, height, byteCount: await getCompleteByteCount(files, uri) };
    await storage.addFiles([fileUri], async () => {
      await files.moveFile(uri, files.getStorageUri(fileUri));
      await database.write(async (transaction) => {
        const wasPending = await deletePendingPhoto(transaction, photo.id);
        if (wasPending)
          await insertPhoto(transaction, { ...photo, ...file, updatedAt: Date.now() });
      });
    });
  } catch (error) {
    await files.deleteFile(uri);
    throw error;
  }
}

/** Deletes a saved or staged photo with its file. */
export async function deletePhoto(storage: RecordStorage, id: string): Promise<void> {
  await storage.database.write(async (transaction) => {
    await deletePendingPhoto(transaction, id);
    await deleteEntity(transaction, PHOTOS, id);
  });
  await storage.deleteOrphanedFiles();
}
