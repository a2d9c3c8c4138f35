import { statSync } from 'node:fs';
import { mkdir, open, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import type { FileService } from '~/services/files';

/** A file service on real files under `rootDirectory`. Its URIs are absolute paths. */
export function createNodeFiles(rootDirectory: string): FileService {
  return {
    getStorageUri: (relativePath) => path.join(rootDirectory, 'storage', relativePath),
    getCacheUri: (relativePath) => path.join(rootDirectory, 'cache', relativePath),
    getByteCount: async (uri) => statSync(uri, { throwIfNoEntry: false })?.size ?? null,

    async openReader(uri) {
      const handle = await open(uri, 'r');
      const byteCount = (await handle.stat()).size;
      return {
        byteCount,
        async readBytes(offset, length) {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, byteCount - offset)));
          if (bytes.length > 0) await handle.read(bytes, 0, bytes.length, offset);
          return bytes;
        },
        close: () => handle.close(),
      };
    },

    async openWriter(uri) {
      await mkdir(path.dirname(uri), { recursive: true });
      const handle = await open(uri, 'w');
      return { writeBytes: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },

    async moveFile(sourceUri, targetUri) {
      await mkdir(path.dirname(targetUri), { recursive: true });
      await rename(sourceUri, targetUri);
    },

    deleteFile: (uri) => rm(uri, { force: true }),
    deleteDirectory: (uri) => rm(uri, { force: true, recursive: true }),

    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
