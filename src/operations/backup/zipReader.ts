import { Inflate, ZipPassThrough } from 'fflate';
import type { Checkpoint } from '~/lib/async/checkpoint';
import { assertIntact, decodeOrRefuse } from '~/lib/backup/backupError';
import type { FileReader } from '~/services/files';
import type { ChunkHandler } from '../fileStreams';
import type { TextHandler } from '../zipWriter';
import { getEntryDataOffset, listZipEntries, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most about 1,000 times, so one chunk inflates to at most 17 MB. */
const COMPRESSED_CHUNK_BYTE_COUNT = 16 * 1024;

/** Both methods reject, at the latest after the last chunk, if the size or the CRC-32 is wrong. */
export interface ZipReader {
  entries: ZipEntry[];
  readBytes(entry: ZipEntry, onChunk: ChunkHandler): Promise<void>;
  readText(entry: ZipEntry, onText: TextHandler): Promise<void>;
}

type Decompressor = (compressedChunk: Uint8Array, isFinal: boolean) => Uint8Array[];

function createDecompressor({ name, compressionMethod }: ZipEntry): Decompressor {
  if (compressionMethod === STORED_METHOD) return (chunk) => [chunk];
  assertIntact(
    compressionMethod === DEFLATE_METHOD,
    `${name} has unsupported compression method ${compressionMethod}`,
  );
  const chunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => chunks.push(chunk));
  return (compressedChunk, isFinal) => {
    decodeOrRefuse(name, () => inflate.push(compressedChunk, isFinal));
    return chunks.splice(0).filter((chunk) => chunk.length > 0);
  };
}

/** fflate exposes its CRC-32 only through a zip entry, which also counts the bytes. */
function createChecksum(): ZipPassThrough {
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => undefined;
  return checksum;
}

export async function openZipReader(
  reader: FileReader,
  passCheckpoint: Checkpoint,
): Promise<ZipReader> {
  async function readBytes(entry: ZipEntry, onChunk: ChunkHandler): Promise<void> {
    const { name, byteCount, compressedByteCount } = entry;
    const startOffset = await getEntryDataOffset(reader, entry);
    const endOffset = startOffset + compressedByteCount;
    assertIntact(endOffset <= reader.byteCount, `${name} ends beyond the end of the file`);
    const decompressChunk = createDecompressor(entry);
    const checksum = createChecksum();

    for (let offset = startOffset; offset < endOffset; offset += COMPRESSED_CHUNK_BYTE_COUNT) {
      const length = Math.min(COMPRESSED_CHUNK_BYTE_COUNT, endOffset - offset);
      const compressedChunk = await reader.readBytes(offset, length);
      for (const chunk of decompressChunk(compressedChunk, offset + length === endOffset)) {
        assertIntact(
          checksum.size + chunk.length <= byteCount,
          `${name} exceeds ${byteCount} bytes`,
        );
        checksum.push(chunk);
        await onChunk(chunk);
      }
      await passCheckpoint();
    }

    checksum.push(new Uint8Array(0), true);
    assertIntact(
      checksum.size === byteCount && checksum.crc === entry.crc32,
      `${name} does not match its checksum`,
    );
  }

  async function readText(entry: ZipEntry, onText: TextHandler): Promise<void> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    await readBytes(entry, (chunk) =>
      onText(decodeOrRefuse(entry.name, () => decoder.decode(chunk, { stream: true }))),
    );
    await onText(decodeOrRefuse(entry.name, () => decoder.decode()));
  }

  return { entries: await listZipEntries(reader, passCheckpoint), readBytes, readText };
}
