import { getBackupContents, listPhotoFiles, readStoredRecords } from '~/db/backup';
import type { SqlReader } from '~/db/connection';
import { createCheckpoint } from '~/lib/async/checkpoint';
import { type BackupOptions, startStage } from '~/lib/backup/backupProgress';
import { RECORD_TYPES, sumRecordCounts } from '~/lib/backup/backupRecords';
import {
  getPhotoEntryName,
  getRecordsEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  serializeManifest,
} from '~/lib/backup/manifest';
import { serializeRecord } from '~/lib/backup/recordLines';
import type { FileService } from '~/services/files';
import type { RecordStorage } from '../recordStorage';
import { writeZipFile, type ZipWriter } from '../zipWriter';

type EntryByteCounts = Manifest['entryByteCounts'];

interface BackupResult {
  /** Photos whose record is in the backup, but whose file is missing on this phone. */
  missingPhotoCount: number;
}

async function addRecordEntries(
  zip: ZipWriter,
  reader: SqlReader,
  addProgress: (recordCount: number) => void,
): Promise<EntryByteCounts> {
  const byteCounts: EntryByteCounts = {};
  for (const type of RECORD_TYPES) {
    const entryName = getRecordsEntryName(type);
    byteCounts[entryName] = await zip.addTextEntry(entryName, (writeText) =>
      readStoredRecords(reader, type, async (records) => {
        await writeText(records.map((record) => serializeRecord(type, record)).join(''));
        addProgress(records.length);
      }),
    );
  }
  return byteCounts;
}

async function addPhotoEntries(
  zip: ZipWriter,
  reader: SqlReader,
  files: FileService,
  addProgress: (photoCount: number) => void,
): Promise<EntryByteCounts> {
  const byteCounts: EntryByteCounts = {};
  for (const { id, fileUri } of await listPhotoFiles(reader)) {
    const entryName = getPhotoEntryName(id);
    const uri = files.getStorageUri(fileUri);
    if ((await files.getByteCount(uri)) !== null) {
      byteCounts[entryName] = await zip.addFileEntry(entryName, uri);
    }
    addProgress(1);
  }
  return byteCounts;
}

/** Writes every record and photo as a `backup/1` zip at `uri`. A failure deletes the file. */
export function createBackup(
  { database, files }: RecordStorage,
  uri: string,
  { onProgress, signal }: BackupOptions = {},
): Promise<BackupResult> {
  async function addEntries(zip: ZipWriter, reader: SqlReader): Promise<BackupResult> {
    const createdAt = Date.now();
    const { recordCounts } = await getBackupContents(reader);
    const addRecordProgress = startStage('records', sumRecordCounts(recordCounts), onProgress);
    const recordByteCounts = await addRecordEntries(zip, reader, addRecordProgress);
    const addPhotoProgress = startStage('photos', recordCounts.photos, onProgress);
    const photoByteCounts = await addPhotoEntries(zip, reader, files, addPhotoProgress);
    const entryByteCounts = { ...recordByteCounts, ...photoByteCounts };
    await zip.addTextEntry(MANIFEST_ENTRY_NAME, (writeText) =>
      writeText(serializeManifest({ createdAt, recordCounts, entryByteCounts })),
    );
    return { missingPhotoCount: recordCounts.photos - Object.keys(photoByteCounts).length };
  }

  // The transaction writes nothing. It keeps other writes out, so that the backup is consistent.
  return database.write(
    (transaction) =>
      writeZipFile(files, uri, (zip) => addEntries(zip, transaction), createCheckpoint(signal)),
    { isSilent: true },
  );
}
