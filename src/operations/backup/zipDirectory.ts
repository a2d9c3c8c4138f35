/**
 * Reads a zip's central directory, with ZIP64. fflate's streaming `Unzip` cannot replace it: it
 * finds the end of an entry by searching for a signature, which the bytes of a photo can contain.
 */
import { strFromU8 } from 'fflate';
import type { Checkpoint } from '~/lib/async/checkpoint';
import { assertIntact, decodeOrRefuse, InvalidBackupError } from '~/lib/backup/backupError';
import type { FileReader } from '~/services/files';

interface ZipStructure {
  name: string;
  signature: number;
  /** The size of the fixed fields. */
  byteCount: number;
}

const LOCAL_HEADER = { name: 'local header', signature: 0x04034b50, byteCount: 30 };
const CENTRAL_HEADER = { name: 'central header', signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { name: 'end record', signature: 0x06054b50, byteCount: 22 };
const ZIP64_END_RECORD = { name: 'ZIP64 end record', signature: 0x06064b50, byteCount: 56 };
const ZIP64_LOCATOR = { name: 'ZIP64 locator', signature: 0x07064b50, byteCount: 20 };

const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
/** Enough for 500,000 photos. */
const MAX_DIRECTORY_BYTE_COUNT = 64_000_000;

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  /** Signed, as fflate computes it. */
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

async function readView(reader: FileReader, offset: number, length: number): Promise<DataView> {
  const bytes = await reader.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasStructure(view: DataView, offset: number, structure: ZipStructure): boolean {
  const isInside = offset >= 0 && offset + structure.byteCount <= view.byteLength;
  return isInside && view.getUint32(offset, true) === structure.signature;
}

async function readStructure(
  reader: FileReader,
  offset: number,
  structure: ZipStructure,
): Promise<DataView> {
  const view = await readView(reader, offset, structure.byteCount);
  assertIntact(hasStructure(view, 0, structure), `no ${structure.name} at offset ${offset}`);
  return view;
}

async function locateDirectory(reader: FileReader): Promise<{ offset: number; byteCount: number }> {
  const tailByteCount = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT;
  const tail = await readView(reader, Math.max(0, reader.byteCount - tailByteCount), tailByteCount);
  let endOffset = tail.byteLength - END_RECORD.byteCount;
  while (endOffset >= 0 && !hasStructure(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) {
    const isZip = hasStructure(await readView(reader, 0, LOCAL_HEADER.byteCount), 0, LOCAL_HEADER);
    throw new InvalidBackupError(isZip ? 'truncated' : 'notBackup', 'file has no zip end record');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (hasStructure(tail, locatorOffset, ZIP64_LOCATOR)) {
    const end = await readStructure(reader, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return { byteCount: getUint64(end, 40), offset: getUint64(end, 48) };
  }
  return {
    byteCount: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** Lists the values of the ZIP64 field among the extra fields from `startOffset` to `endOffset`. */
function listZip64Values(view: DataView, startOffset: number, endOffset: number): number[] {
  let offset = startOffset;
  while (offset + 4 <= endOffset) {
    const dataOffset = offset + 4;
    const dataByteCount = view.getUint16(offset + 2, true);
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      const length = Math.floor(dataByteCount / 8);
      return Array.from({ length }, (_, index) => getUint64(view, dataOffset + 8 * index));
    }
    offset = dataOffset + dataByteCount;
  }
  return [];
}

function parseCentralHeader(
  view: DataView,
  offset: number,
): { entry: ZipEntry; endOffset: number } {
  assertIntact(hasStructure(view, offset, CENTRAL_HEADER), `no header at offset ${offset}`);
  const nameOffset = offset + CENTRAL_HEADER.byteCount;
  const nameByteCount = view.getUint16(offset + 28, true);
  const extraOffset = nameOffset + nameByteCount;
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const zip64Values = listZip64Values(view, extraOffset, commentOffset);

  function readNextValue(fieldOffset: number): number {
    const value = view.getUint32(offset + fieldOffset, true);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  }

  const entry = {
    name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameByteCount)),
    compressionMethod: view.getUint16(offset + 10, true),
    crc32: view.getInt32(offset + 16, true),
    // The ZIP64 field stores these three in this order.
    byteCount: readNextValue(24),
    compressedByteCount: readNextValue(20),
    headerOffset: readNextValue(42),
  };
  return { entry, endOffset: commentOffset + view.getUint16(offset + 32, true) };
}

export async function listZipEntries(
  reader: FileReader,
  passCheckpoint: Checkpoint,
): Promise<ZipEntry[]> {
  const { offset, byteCount } = await locateDirectory(reader);
  assertIntact(
    byteCount <= MAX_DIRECTORY_BYTE_COUNT && offset + byteCount <= reader.byteCount,
    `central directory of ${byteCount} bytes at offset ${offset} is out of range`,
  );
  const view = await readView(reader, offset, byteCount);
  const entries: ZipEntry[] = [];
  let headerOffset = 0;
  while (headerOffset < byteCount) {
    const header = decodeOrRefuse('central directory', () =>
      parseCentralHeader(view, headerOffset),
    );
    entries.push(header.entry);
    headerOffset = header.endOffset;
    await passCheckpoint();
  }
  return entries;
}

/** Returns the offset of the first compressed byte of `entry`. */
export async function getEntryDataOffset(reader: FileReader, entry: ZipEntry): Promise<number> {
  const header = await readStructure(reader, entry.headerOffset, LOCAL_HEADER);
  const variableByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.byteCount + variableByteCount;
}
