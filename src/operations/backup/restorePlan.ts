import { listPhotoFiles } from '~/db/backup';
import { InsufficientSpaceError } from '~/lib/backup/backupError';
import { RECORD_TYPES } from '~/lib/backup/backupRecords';
import { getPhotoEntryName, getRecordsEntryName } from '~/lib/backup/manifest';
import { createId } from '~/lib/ids';
import type { RecordStorage } from '../recordStorage';
import type { BackupArchive } from './backupArchive';

/** A record and its indexes take about the size of its JSON, in the database and in its log. */
const DATABASE_BYTES_PER_JSON_BYTE = 2;

interface PlannedPhotoFile {
  /** Where this phone keeps, or will keep, the photo's file. */
  relativePath: string;
  /** `verify`: the phone has the file already. `skip`: the backup lacks it. */
  action: 'extract' | 'verify' | 'skip';
}

export interface RestorePlan {
  photoFilesById: Map<string, PlannedPhotoFile>;
  /** Photos whose file is neither in the backup nor on this phone. */
  missingPhotoCount: number;
}

function getPhotoPath(fileId: string): string {
  return `photos/${fileId}.jpg`;
}

/**
 * Decides where each photo's file goes, and refuses a backup that does not fit the free space. No
 * path comes from the backup, and a file is extracted only to a path that nothing uses.
 */
export async function planRestore(
  { database, files }: RecordStorage,
  archive: BackupArchive,
): Promise<RestorePlan> {
  const { entryByteCounts } = archive.manifest;
  const localPhotos = await listPhotoFiles(database);
  const localPathsById = new Map(localPhotos.map(({ id, fileUri }) => [id, fileUri]));
  const localPaths = new Set(localPathsById.values());
  const plan: RestorePlan = { photoFilesById: new Map(), missingPhotoCount: 0 };
  let requiredByteCount = 0;

  async function hasFile(relativePath: string): Promise<boolean> {
    return (await files.getByteCount(files.getStorageUri(relativePath))) !== null;
  }

  async function findUnusedPath(photoId: string): Promise<string> {
    const path = getPhotoPath(photoId);
    return localPaths.has(path) || (await hasFile(path)) ? getPhotoPath(createId()) : path;
  }

  async function planPhotoFile(photoId: string): Promise<PlannedPhotoFile> {
    const localPath = localPathsById.get(photoId);
    const byteCount = entryByteCounts[getPhotoEntryName(photoId)];
    if (localPath !== undefined && (await hasFile(localPath))) {
      return { relativePath: localPath, action: byteCount === undefined ? 'skip' : 'verify' };
    }
    if (byteCount === undefined) {
      plan.missingPhotoCount += 1;
      return { relativePath: localPath ?? (await findUnusedPath(photoId)), action: 'skip' };
    }
    requiredByteCount += byteCount;
    return { relativePath: await findUnusedPath(photoId), action: 'extract' };
  }

  await archive.readRecords('photos', async (photos) => {
    for (const { id } of photos) plan.photoFilesById.set(id, await planPhotoFile(id));
  });
  for (const type of RECORD_TYPES) {
    const jsonByteCount = entryByteCounts[getRecordsEntryName(type)] ?? 0;
    requiredByteCount += jsonByteCount * DATABASE_BYTES_PER_JSON_BYTE;
  }

  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount !== null && freeByteCount < requiredByteCount) {
    throw new InsufficientSpaceError(requiredByteCount, freeByteCount);
  }
  return plan;
}
