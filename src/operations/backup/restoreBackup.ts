import { unmarkOrphanedFiles } from '~/db/orphanedFiles';
import { throwIfAborted } from '~/lib/async/cancellation';
import { InvalidBackupError } from '~/lib/backup/backupError';
import { type BackupOptions, startStage } from '~/lib/backup/backupProgress';
import { getErrorMessage } from '~/lib/errors';
import type { FileService } from '~/services/files';
import { writeFileChunks } from '../fileStreams';
import type { RecordStorage } from '../recordStorage';
import { type BackupArchive, withBackupArchive } from './backupArchive';
import { mergeRecords } from './mergeRecords';
import { planRestore, type RestorePlan } from './restorePlan';

// Android's SQLite binding garbles numeric error codes, so the error is classified by its text.
const CONSTRAINT_ERROR_PATTERN = /(CHECK|FOREIGN KEY) constraint failed/;

/** Also verifies the photos that this phone has, so that damage never goes unnoticed. */
async function extractPhotoFiles(
  files: FileService,
  archive: BackupArchive,
  { photoFilesById }: RestorePlan,
  onProgress: BackupOptions['onProgress'],
): Promise<void> {
  const addProgress = startStage('photos', photoFilesById.size, onProgress);
  for (const [photoId, { relativePath, action }] of photoFilesById) {
    if (action === 'extract') {
      await writeFileChunks(files, files.getStorageUri(relativePath), (writeChunk) =>
        archive.readPhotoFile(photoId, writeChunk),
      );
    } else if (action === 'verify') {
      await archive.readPhotoFile(photoId, async () => undefined);
    }
    addProgress(1);
  }
}

/** The schema checks the references between records and the rules that span several fields. */
function refuseConstraintViolation(error: unknown): never {
  const violation = CONSTRAINT_ERROR_PATTERN.exec(getErrorMessage(error));
  throw violation ? new InvalidBackupError('damaged', violation[0]) : error;
}

/**
 * Merges the backup at `uri` into `storage`: first the photo files, then all records in one
 * transaction. A failure or cancellation leaves records and files as they were.
 */
export function restoreBackup(
  storage: RecordStorage,
  uri: string,
  { onProgress, signal }: BackupOptions = {},
): Promise<void> {
  return withBackupArchive(storage.files, uri, signal, async (archive) => {
    const plan = await planRestore(storage, archive);
    const extractedPaths = [...plan.photoFilesById.values()]
      .filter(({ action }) => action === 'extract')
      .map(({ relativePath }) => relativePath);

    await storage.addFiles(extractedPaths, async () => {
      await extractPhotoFiles(storage.files, archive, plan, onProgress);
      await storage.database.write(async (transaction) => {
        await mergeRecords(transaction, archive, plan, onProgress).catch(refuseConstraintViolation);
        // Only an inserted row unmarks its file, and a file can also replace a missing one.
        await unmarkOrphanedFiles(transaction, extractedPaths);
        throwIfAborted(signal);
      });
    });
  });
}
