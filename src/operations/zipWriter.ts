import { type DeflateOptions, strToU8, Zip, ZipDeflate } from 'fflate';
import { type Checkpoint, createCheckpoint } from '~/lib/async/checkpoint';
import type { FileService } from '~/services/files';
import { type ChunkHandler, readFileChunks, writeFileChunks } from './fileStreams';

const MAX_SLICE_BYTE_COUNT = 64 * 1024;
// Compression runs on the JavaScript thread, so it uses the fastest level and a small hash table.
const TEXT_OPTIONS: DeflateOptions = { level: 1, mem: 4 };
// Java's ZipInputStream rejects stored entries with a data descriptor, but accepts level 0.
const FILE_OPTIONS: DeflateOptions = { level: 0 };

export type TextHandler = (text: string) => Promise<void>;

/** Entries must be added one after another. Each call resolves with the uncompressed byte count. */
export interface ZipWriter {
  /** Adds a compressed UTF-8 entry with the text that `writeContent` writes. */
  addTextEntry(
    entryName: string,
    writeContent: (writeText: TextHandler) => Promise<void>,
  ): Promise<number>;
  /** Adds the file at `uri` without compression. */
  addFileEntry(entryName: string, uri: string): Promise<number>;
}

function createZipWriter(
  files: FileService,
  writeChunk: ChunkHandler,
  passCheckpoint: Checkpoint,
): ZipWriter & { writeDirectory(): Promise<void> } {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeChunk(chunk);
    await passCheckpoint();
  }

  async function addEntry(
    entry: ZipDeflate,
    writeContent: (writeBytes: ChunkHandler) => Promise<void>,
  ): Promise<number> {
    zip.add(entry);
    await writeContent(async (bytes) => {
      for (let offset = 0; offset < bytes.length; offset += MAX_SLICE_BYTE_COUNT) {
        entry.push(bytes.subarray(offset, offset + MAX_SLICE_BYTE_COUNT));
        await flushChunks();
      }
    });
    entry.push(new Uint8Array(0), true);
    await flushChunks();
    return entry.size;
  }

  return {
    addTextEntry: (entryName, writeContent) =>
      addEntry(new ZipDeflate(entryName, TEXT_OPTIONS), (writeBytes) =>
        writeContent((text) => writeBytes(strToU8(text))),
      ),
    addFileEntry: (entryName, uri) =>
      addEntry(new ZipDeflate(entryName, FILE_OPTIONS), (writeBytes) =>
        readFileChunks(files, uri, writeBytes),
      ),
    async writeDirectory() {
      zip.end();
      await flushChunks();
    },
  };
}

/**
 * Streams the entries that `addEntries` adds into a zip file at `uri`. It awaits `passCheckpoint`
 * between chunks. A failure or cancellation deletes the file.
 */
export function writeZipFile<Result>(
  files: FileService,
  uri: string,
  addEntries: (zip: ZipWriter) => Promise<Result>,
  passCheckpoint: Checkpoint = createCheckpoint(undefined),
): Promise<Result> {
  return writeFileChunks(files, uri, async (writeChunk) => {
    const zip = createZipWriter(files, writeChunk, passCheckpoint);
    const result = await addEntries(zip);
    await zip.writeDirectory();
    return result;
  });
}
