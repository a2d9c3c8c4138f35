import { getLocalRecords } from '~/db/backup';
import { type BackupOptions, startStage } from '~/lib/backup/backupProgress';
import {
  mapRecordTypes,
  RECORD_TYPES,
  type RecordType,
  sumRecordCounts,
} from '~/lib/backup/backupRecords';
import { selectNewer } from '~/lib/backup/mergeRules';
import type { RecordStorage } from '../recordStorage';
import { withBackupArchive } from './backupArchive';
import { planRestore } from './restorePlan';

export interface RecordChanges {
  totalCount: number;
  /** Records that this phone lacks. */
  newCount: number;
  /** Records that are newer in the backup, and photos whose missing file it supplies. */
  updatedCount: number;
}

export interface RestorePreview {
  createdAt: number;
  /** Leaves out deleted templates and attributes, which no screen lists. */
  changes: Record<RecordType, RecordChanges>;
  missingPhotoCount: number;
}

/** Validates the records of the backup at `uri`, and counts what a restore would change. */
export function previewRestore(
  storage: RecordStorage,
  uri: string,
  { onProgress, signal }: BackupOptions = {},
): Promise<RestorePreview> {
  return withBackupArchive(storage.files, uri, signal, async (archive) => {
    const { createdAt, recordCounts } = archive.manifest;
    const { photoFilesById, missingPhotoCount } = await planRestore(storage, archive);
    const changes = mapRecordTypes(() => ({ totalCount: 0, newCount: 0, updatedCount: 0 }));
    const addProgress = startStage('records', sumRecordCounts(recordCounts), onProgress);

    for (const type of RECORD_TYPES) {
      await archive.readRecords(type, async (records) => {
        const localRecords = await getLocalRecords(storage.database, type, records);
        for (const record of records) {
          if ('deletedAt' in record && record.deletedAt !== null) continue;
          const local = localRecords.get(record.id);
          const suppliesFile = photoFilesById.get(record.id)?.action === 'extract';
          changes[type].totalCount += 1;
          if (!local) changes[type].newCount += 1;
          else if (suppliesFile || selectNewer(local, record) === record) {
            changes[type].updatedCount += 1;
          }
        }
        addProgress(records.length);
      });
    }
    return { createdAt, changes, missingPhotoCount };
  });
}
