import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileService } from '~/services/files';
import { ensureDirectory, getStorageDirectory } from './storageDirectory';

export const files: FileService = {
  getStorageUri: (relativePath) => new File(getStorageDirectory(), relativePath).uri,
  getCacheUri: (relativePath) => new File(Paths.cache, relativePath).uri,

  async getByteCount(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  // `File.readableStream` reads 1 KB per native call, and `File.slice` loads the whole file.
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    const byteCount = handle.size ?? 0;
    return {
      byteCount,
      async readBytes(offset, length) {
        if (offset >= byteCount) return new Uint8Array(0);
        handle.offset = offset;
        return handle.readBytes(Math.min(length, byteCount - offset));
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const file = new File(uri);
    // iOS cannot open a missing file, and write-only mode does not truncate.
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async moveFile(sourceUri, targetUri) {
    const target = new File(targetUri);
    ensureDirectory(target.parentDirectory);
    await new File(sourceUri).move(target, { overwrite: true });
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteDirectory(uri) {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },

  // The declared type is number, but iOS returns null if the volume cannot be queried.
  getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
};
