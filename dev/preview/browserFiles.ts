import type { FileService } from '~/services/files';

const CACHE_NAME = 'files';

/** Resolves once the service worker serves this page's file URIs. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const isControlled = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/fileWorker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await isControlled;
}

/** Also reads the `blob:` and `data:` URIs that Expo's web modules return. */
async function findBlob(uri: string): Promise<Blob | undefined> {
  const response = /^(blob|data):/.test(uri) ? await fetch(uri) : await caches.match(uri);
  return response?.blob();
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`ENOENT: no file at ${uri}`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(uri);
}

/** Keeps files in the browser's Cache Storage, where they survive a reload. */
export const browserFiles: FileService = {
  getStorageUri: (relativePath) => `${location.origin}/files/storage/${encodeURI(relativePath)}`,
  getCacheUri: (relativePath) => `${location.origin}/files/cache/${encodeURI(relativePath)}`,
  getByteCount: async (uri) => (await findBlob(uri))?.size ?? null,
  deleteFile,

  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      byteCount: blob.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: async () => undefined,
    };
  },

  async openWriter(uri) {
    const parts: BlobPart[] = [];
    return {
      writeBytes: async (bytes) => void parts.push(bytes.slice()),
      close: () => writeBlob(uri, new Blob(parts)),
    };
  },

  async moveFile(sourceUri, targetUri) {
    await writeBlob(targetUri, await readBlob(sourceUri));
    await deleteFile(sourceUri);
  },

  async deleteDirectory(uri) {
    for (const fileUri of await listFileUris(uri)) await deleteFile(fileUri);
  },

  async getFreeByteCount() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};

export async function listFileUris(directoryUri: string): Promise<string[]> {
  const prefix = directoryUri.replace(/\/?$/, '/');
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map((request) => request.url).filter((uri) => uri.startsWith(prefix));
}
