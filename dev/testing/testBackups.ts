import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { createId } from '~/lib/ids';
import { createBackup } from '~/operations/backup/createBackup';
import { writeFileBytes } from '~/operations/fileStreams';
import type { RecordStorage } from '~/operations/recordStorage';
import { readRecords, type RecordSet } from '../records/recordSet';
import { createTestStorage } from './testStorage';

export interface StorageContents extends Required<RecordSet> {
  /** The text of each file in the photo directory, by file name. */
  photoFiles: Record<string, string>;
}

/** Like `createTestStorage`, with the text `image of <photo ID>` as each photo's file. */
export async function createStorageWithFiles(records: RecordSet = {}): Promise<RecordStorage> {
  const storage = await createTestStorage(records);
  const { files } = storage;
  for (const { id, fileUri } of records.photos ?? []) {
    await writeFileBytes(files, files.getStorageUri(fileUri), strToU8(`image of ${id}`));
  }
  return storage;
}

export async function readStorageContents(storage: RecordStorage): Promise<StorageContents> {
  const directory = storage.files.getStorageUri('photos');
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const photoFiles = Object.fromEntries(
    fileNames.map((name) => [name, readFileSync(`${directory}/${name}`, 'utf8')]),
  );
  return { ...(await readRecords(storage.database)), photoFiles };
}

/** Backs up `storage`, and returns the URI of the new zip. */
export async function writeBackupFile(storage: RecordStorage): Promise<string> {
  const uri = storage.files.getCacheUri(`${createId()}.zip`);
  await createBackup(storage, uri);
  return uri;
}

/** Returns the URI of a backup from another phone that holds `records`. */
export async function buildBackupFile(records: RecordSet): Promise<string> {
  return writeBackupFile(await createStorageWithFiles(records));
}

/** Rewrites the zip at `uri` without compression, with valid checksums for the edited entries. */
export function editZipEntries(uri: string, editEntries: (entries: Unzipped) => void): void {
  const entries = unzipSync(readFileSync(uri));
  editEntries(entries);
  writeFileSync(uri, zipSync(entries, { level: 0 }));
}

/** Replaces text in one entry of the backup at `uri`, and states its new size in the manifest. */
export function replaceEntryText(
  uri: string,
  entryName: string,
  pattern: string | RegExp,
  replacement: string,
): void {
  editZipEntries(uri, (entries) => {
    const readText = (name: string): string => strFromU8(entries[name] ?? new Uint8Array());
    const bytes = strToU8(readText(entryName).replace(pattern, replacement));
    entries[entryName] = bytes;
    const sizePattern = new RegExp(`(?<="${entryName}": )\\d+`);
    entries['manifest.json'] = strToU8(
      readText('manifest.json').replace(sizePattern, String(bytes.length)),
    );
  });
}
