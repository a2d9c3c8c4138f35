import { type LocalTime, toWallClock } from '../time/localTime';
import { assertIntact, decodeOrRefuse, InvalidBackupError } from './backupError';
import { RECORD_TYPES, type RecordCounts, type RecordType } from './backupRecords';
import { isCount, isObject, isTimestamp } from './fieldRules';

const FORMAT_VERSION = 1;
const FORMAT_PATTERN = /^backup\/([1-9]\d*)$/;

export const MANIFEST_ENTRY_NAME = 'manifest.json';

export interface Manifest {
  createdAt: number;
  recordCounts: RecordCounts;
  /** The uncompressed size of every other entry, by entry name. */
  entryByteCounts: Record<string, number>;
}

/** Returns a name such as `Fundort-backup-2027-05-15-1830.zip`. */
export function getBackupFileName(time: LocalTime): string {
  return `Fundort-backup-${toWallClock(time).replace('T', '-').replace(':', '')}.zip`;
}

export function getRecordsEntryName(type: RecordType): string {
  return `records/${type}.jsonl`;
}

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Refuses an absolute `entryName`, or one with a `..` segment, in POSIX or Windows notation. */
export function assertSafeEntryName(entryName: string): void {
  if (/^([\\/]|[a-z]:)/i.test(entryName) || entryName.split(/[\\/]/).includes('..')) {
    throw new InvalidBackupError('unsafePath', `entry ${entryName} leaves its directory`);
  }
}

export function serializeManifest(manifest: Manifest): string {
  return `${JSON.stringify({ format: `backup/${FORMAT_VERSION}`, ...manifest }, null, 2)}\n`;
}

function assertSupportedFormat(format: unknown): void {
  const versionText = typeof format === 'string' ? FORMAT_PATTERN.exec(format)?.[1] : undefined;
  const message = `format is ${JSON.stringify(format)}, expected backup/${FORMAT_VERSION}`;
  if (!versionText) throw new InvalidBackupError('notBackup', message);
  if (Number(versionText) > FORMAT_VERSION) throw new InvalidBackupError('newerFormat', message);
}

function isRecordCounts(value: unknown): value is RecordCounts {
  return isObject(value) && RECORD_TYPES.every((type) => isCount(value[type]));
}

function isEntryByteCounts(value: unknown): value is Manifest['entryByteCounts'] {
  return isObject(value) && Object.values(value).every(isCount);
}

export function parseManifest(json: string): Manifest {
  const value: unknown = decodeOrRefuse(MANIFEST_ENTRY_NAME, () => JSON.parse(json));
  const { format, createdAt, recordCounts, entryByteCounts } = isObject(value) ? value : {};
  assertSupportedFormat(format);
  assertIntact(isTimestamp(createdAt), `${MANIFEST_ENTRY_NAME} has an invalid createdAt`);
  assertIntact(isRecordCounts(recordCounts), `${MANIFEST_ENTRY_NAME} has invalid recordCounts`);
  assertIntact(
    isEntryByteCounts(entryByteCounts),
    `${MANIFEST_ENTRY_NAME} has invalid entryByteCounts`,
  );
  Object.keys(entryByteCounts).forEach(assertSafeEntryName);
  return { createdAt, recordCounts, entryByteCounts };
}
