import { type Checkpoint, createCheckpoint } from '~/lib/async/checkpoint';
import { assertIntact, InvalidBackupError } from '~/lib/backup/backupError';
import type { BackupRecords, RecordType } from '~/lib/backup/backupRecords';
import {
  assertSafeEntryName,
  getPhotoEntryName,
  getRecordsEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  parseManifest,
} from '~/lib/backup/manifest';
import { parseRecord } from '~/lib/backup/recordLines';
import type { FileService } from '~/services/files';
import type { ChunkHandler } from '../fileStreams';
import type { ZipEntry } from './zipDirectory';
import { openZipReader, type ZipReader } from './zipReader';

const RECORD_BATCH_SIZE = 200;
const MAX_LINE_LENGTH = 16_000_000;
const MAX_MANIFEST_BYTE_COUNT = 32_000_000;

// Safari extracts a downloaded zip. Compressing the result again adds a root directory.
const MANIFEST_PATH_PATTERN = /^([^/]+\/)?manifest\.json$/;

/** An open backup. Its methods reject with `InvalidBackupError` when they meet damage. */
export interface BackupArchive {
  manifest: Manifest;
  /** Passes the validated records of `type` to `onRecords`, one batch at a time. */
  readRecords<Type extends RecordType>(
    type: Type,
    onRecords: (records: BackupRecords[Type][]) => Promise<void>,
  ): Promise<void>;
  readPhotoFile(photoId: string, onChunk: ChunkHandler): Promise<void>;
}

function findManifestEntry(zip: ZipReader): ZipEntry {
  const entries = zip.entries.filter(({ name }) => MANIFEST_PATH_PATTERN.test(name));
  if (entries[0] && entries.length === 1) return entries[0];
  throw new InvalidBackupError('notBackup', `zip has ${entries.length} manifests, expected 1`);
}

async function readManifest(zip: ZipReader, entry: ZipEntry): Promise<Manifest> {
  assertIntact(
    entry.byteCount <= MAX_MANIFEST_BYTE_COUNT,
    `${entry.name} exceeds ${MAX_MANIFEST_BYTE_COUNT} bytes`,
  );
  let json = '';
  await zip.readText(entry, async (text) => {
    json += text;
  });
  return parseManifest(json);
}

/** Passes the lines of `entry` to `onLines`, at most `RECORD_BATCH_SIZE` at a time. */
async function readLines(
  zip: ZipReader,
  entry: ZipEntry,
  onLines: (lines: string[]) => Promise<void>,
): Promise<void> {
  let partialLine = '';
  await zip.readText(entry, async (text) => {
    const lines = text.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    assertIntact(
      partialLine.length <= MAX_LINE_LENGTH,
      `a line of ${entry.name} exceeds ${MAX_LINE_LENGTH} characters`,
    );
    for (let index = 0; index < lines.length; index += RECORD_BATCH_SIZE) {
      await onLines(lines.slice(index, index + RECORD_BATCH_SIZE));
    }
  });
  if (partialLine !== '') await onLines([partialLine]);
}

async function openArchive(zip: ZipReader, passCheckpoint: Checkpoint): Promise<BackupArchive> {
  for (const { name } of zip.entries) assertSafeEntryName(name);
  const entriesByName = new Map(zip.entries.map((entry) => [entry.name, entry]));
  const manifestEntry = findManifestEntry(zip);
  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const manifest = await readManifest(zip, manifestEntry);

  function getEntry(name: string): ZipEntry {
    const entry = entriesByName.get(rootDirectory + name);
    const expectedByteCount = manifest.entryByteCounts[name];
    assertIntact(entry, `${name} is missing`);
    assertIntact(
      entry.byteCount === expectedByteCount,
      `${name} has ${entry.byteCount} bytes, the manifest states ${expectedByteCount}`,
    );
    return entry;
  }

  assertIntact(entriesByName.size === zip.entries.length, 'two entries have the same name');
  Object.keys(manifest.entryByteCounts).forEach(getEntry);

  return {
    manifest,
    async readRecords(type, onRecords) {
      const entry = getEntry(getRecordsEntryName(type));
      let lineCount = 0;
      await readLines(zip, entry, async (lines) => {
        await onRecords(lines.map((line, index) => parseRecord(type, line, lineCount + index + 1)));
        lineCount += lines.length;
        await passCheckpoint();
      });
      assertIntact(
        lineCount === manifest.recordCounts[type],
        `${entry.name} has ${lineCount} records, the manifest states ${manifest.recordCounts[type]}`,
      );
    },
    readPhotoFile: (photoId, onChunk) =>
      zip.readBytes(getEntry(getPhotoEntryName(photoId)), onChunk),
  };
}

/** Opens the backup at `uri`, checks its entries against its manifest, and runs `task` on it. */
export async function withBackupArchive<Result>(
  files: FileService,
  uri: string,
  signal: AbortSignal | undefined,
  task: (archive: BackupArchive) => Promise<Result>,
): Promise<Result> {
  const passCheckpoint = createCheckpoint(signal);
  const reader = await files.openReader(uri);
  try {
    const zip = await openZipReader(reader, passCheckpoint);
    return await task(await openArchive(zip, passCheckpoint));
  } finally {
    await reader.close();
  }
}
