import { getBackupContents } from '~/db/backup';
import type { SqlReader } from '~/db/connection';
import { listTemplates } from '~/db/templates';
import { type RecordCounts, sumRecordCounts } from '~/lib/backup/backupRecords';

const EMPTY_BACKUP_BYTE_COUNT = 2_000;
const COMPRESSED_RECORD_BYTE_COUNT = 100;
/** A photo's zip headers and its line in the manifest. */
const PHOTO_OVERHEAD_BYTE_COUNT = 300;

export interface BackupOverview {
  /** Leaves out deleted templates, which no screen lists. */
  recordCounts: RecordCounts;
  estimatedByteCount: number;
}

export async function loadBackupOverview(reader: SqlReader): Promise<BackupOverview> {
  const { recordCounts, photoByteCount } = await getBackupContents(reader);
  return {
    recordCounts: { ...recordCounts, templates: (await listTemplates(reader)).length },
    estimatedByteCount:
      EMPTY_BACKUP_BYTE_COUNT +
      sumRecordCounts(recordCounts) * COMPRESSED_RECORD_BYTE_COUNT +
      recordCounts.photos * PHOTO_OVERHEAD_BYTE_COUNT +
      photoByteCount,
  };
}
