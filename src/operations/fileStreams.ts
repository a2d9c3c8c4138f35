import type { FileService } from '~/services/files';

const CHUNK_BYTE_COUNT = 64 * 1024;

export type ChunkHandler = (chunk: Uint8Array) => Promise<void>;

/** Passes the file at `uri` to `onChunk`, one chunk at a time. */
export async function readFileChunks(
  files: FileService,
  uri: string,
  onChunk: ChunkHandler,
): Promise<void> {
  const reader = await files.openReader(uri);
  try {
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTE_COUNT) {
      await onChunk(await reader.readBytes(offset, CHUNK_BYTE_COUNT));
    }
  } finally {
    await reader.close();
  }
}

/** Reads at most `maxByteCount` bytes from the start of the file at `uri`. */
export async function readFileStart(
  files: FileService,
  uri: string,
  maxByteCount: number,
): Promise<Uint8Array> {
  const reader = await files.openReader(uri);
  try {
    return await reader.readBytes(0, maxByteCount);
  } finally {
    await reader.close();
  }
}

/** Creates the file at `uri` from the chunks that `writeContent` writes. A failure deletes it. */
export async function writeFileChunks<Result>(
  files: FileService,
  uri: string,
  writeContent: (writeChunk: ChunkHandler) => Promise<Result>,
): Promise<Result> {
  try {
    const writer = await files.openWriter(uri);
    try {
      return await writeContent((chunk) => writer.writeBytes(chunk));
    } finally {
      await writer.close();
    }
  } catch (error) {
    await files.deleteFile(uri);
    throw error;
  }
}

export function writeFileBytes(files: FileService, uri: string, bytes: Uint8Array): Promise<void> {
  return writeFileChunks(files, uri, (writeChunk) => writeChunk(bytes));
}
