import { deleteExportJob, listExportJobs } from '~/db/exportJobs';
import { MS_PER_DAY } from '~/lib/time/localTime';
import type { RecordStorage } from '../recordStorage';
import { getJobDirectory, mayBeAttached } from './exportJob';

/** A message written in the field can wait days in the outbox. */
const ATTACHMENT_LIFETIME_MS = 7 * MS_PER_DAY;

async function deleteExpiredJobs({ database, files }: RecordStorage): Promise<void> {
  for (const job of await listExportJobs(database)) {
    if (mayBeAttached(job) && Date.now() - job.updatedAt < ATTACHMENT_LIFETIME_MS) continue;
    await files.deleteDirectory(files.getCacheUri(getJobDirectory(job.id)));
    await deleteExportJob(database, job.id);
  }
}

/**
 * Deletes the jobs of earlier launches with their cached files, except recent attachments. It must
 * run before a new job starts. Never rejects: the next launch retries what failed.
 */
export function deleteExpiredExports(storage: RecordStorage): Promise<void> {
  return deleteExpiredJobs(storage).catch(() => undefined);
}
