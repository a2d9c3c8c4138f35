import { saveExportJob } from '~/db/exportJobs';
import type { ExportJob } from '~/lib/entities';
import { getErrorMessage } from '~/lib/errors';
import { createId } from '~/lib/ids';
import type { ServedFile } from '../downloadServer/requestHandler';
import type { RecordStorage } from '../recordStorage';

export interface JobRequest {
  /** ASCII, with the extension `.zip`. */
  fileName: string;
  estimatedByteCount: number;
  /** A backup has no formats. */
  contents: Pick<ExportJob, 'excursionId' | 'formats' | 'includePhotos'>;
}

/** A finished zip file in its job's directory. */
export interface Archive extends ServedFile {
  jobId: string;
}

/** The channel that was used in the end, and `sent` if the zip is known to have arrived. */
export interface Delivery extends Pick<ExportJob, 'channel'> {
  status: 'ready' | 'sent';
}

interface JobSteps {
  writeArchive(uri: string): Promise<void>;
  deliverArchive(archive: Archive): Promise<Delivery>;
}

/** Returns the directory of a job's files, relative to the cache directory. */
export function getJobDirectory(jobId: string): string {
  return `exports/${jobId}`;
}

/** On Android, a mail or share target reads its attachment at an unknown later time. */
export function mayBeAttached({ channel, status }: ExportJob): boolean {
  return channel === 'email' && (status === 'ready' || status === 'sent');
}

/**
 * Builds and delivers a zip, and records each status in an `ExportJob`. It then deletes the zip,
 * unless another app may still read it.
 */
export async function runExportJob(
  { database, files }: RecordStorage,
  { fileName, estimatedByteCount, contents }: JobRequest,
  channel: ExportJob['channel'],
  { writeArchive, deliverArchive }: JobSteps,
): Promise<void> {
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount !== null && freeByteCount < estimatedByteCount)
    throw new Error(`ENOSPC: ${estimatedByteCount} bytes needed, ${freeByteCount} free`);

  const id = createId();
  const createdAt = Date.now();
  const fileUri = `${getJobDirectory(id)}/${fileName}`;
  let job: ExportJob = {
    ...contents,
    id,
    channel,
    status: 'building',
    fileUri,
    error: null,
    createdAt,
    updatedAt: createdAt,
  };
  await saveExportJob(database, job);

  // A status that cannot be stored must neither fail a delivery nor hide the original error.
  async function updateJob(changes: Partial<ExportJob>): Promise<void> {
    job = { ...job, ...changes, updatedAt: Date.now() };
    await saveExportJob(database, job).catch(() => undefined);
  }

  try {
    const uri = files.getCacheUri(fileUri);
    await writeArchive(uri);
    const byteCount = await files.getByteCount(uri);
    if (byteCount === null) throw new Error(`archive ${fileUri} is missing from the cache`);
    await updateJob({ status: 'ready' });
    await updateJob(await deliverArchive({ jobId: id, uri, fileName, byteCount }));
  } catch (error) {
    await updateJob({ status: 'failed', error: getErrorMessage(error) });
    throw error;
  } finally {
    if (!mayBeAttached(job)) await files.deleteDirectory(files.getCacheUri(getJobDirectory(id)));
  }
}
