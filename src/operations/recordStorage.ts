import type { Database } from '~/db/connection';
import { listOrphanedFiles, markOrphanedFiles, unmarkOrphanedFiles } from '~/db/orphanedFiles';
import { createTaskQueue } from '~/lib/async/taskQueue';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import type { FileService } from '~/services/files';

const DELETION_BATCH_SIZE = 50;

/** `records.db` together with the photo files that its rows point to. */
export interface RecordStorage {
  database: Database;
  files: FileService;
  /**
   * Runs `task`, which writes the files at `relativePaths` and then inserts their photo rows. A
   * file that ends up without a row is deleted, at the latest on the next start.
   */
  addFiles<Result>(relativePaths: readonly string[], task: () => Promise<Result>): Promise<Result>;
  /** Deletes the files of deleted photos. Never rejects: a later call retries what failed. */
  deleteOrphanedFiles(): Promise<void>;
}

export function createRecordStorage(database: Database, files: FileService): RecordStorage {
  // A file is marked as orphaned while it is being added, so the two must not overlap.
  const enqueueTask = createTaskQueue();

  async function deleteMarkedFiles(): Promise<void> {
    const relativePaths = await listOrphanedFiles(database);
    while (relativePaths.length > 0) {
      const batch = relativePaths.splice(0, DELETION_BATCH_SIZE);
      for (const path of batch) await files.deleteFile(files.getStorageUri(path));
      await database.write((transaction) => unmarkOrphanedFiles(transaction, batch), {
        isSilent: true,
      });
      await yieldToEventLoop();
    }
  }

  function deleteOrphanedFiles(): Promise<void> {
    return enqueueTask(deleteMarkedFiles).catch(() => undefined);
  }

  async function addFiles<Result>(
    relativePaths: readonly string[],
    task: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await enqueueTask(async () => {
        await database.write((transaction) => markOrphanedFiles(transaction, relativePaths), {
          isSilent: true,
        });
        return task();
      });
    } finally {
      await deleteOrphanedFiles();
    }
  }

  return { database, files, addFiles, deleteOrphanedFiles };
}
