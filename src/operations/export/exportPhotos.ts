import { readPhotoPages } from '~/db/exportPages';
import type { Checkpoint } from '~/lib/async/checkpoint';
import type { ExcursionRow, PhotoRow } from '~/lib/formats/exportRows';
import { createPhotoPathGenerator } from '~/lib/formats/fileNames';
import type { RecordStorage } from '../recordStorage';

/** Lists the photos of `excursions`, each with its path in the archive if its file exists. */
export async function listPhotoRows(
  { database, files }: RecordStorage,
  excursions: readonly ExcursionRow[],
  passCheckpoint: Checkpoint,
): Promise<PhotoRow[]> {
  const generatePath = createPhotoPathGenerator();
  const rows: PhotoRow[] = [];
  for (const excursion of excursions) {
    await readPhotoPages(database, excursion.id, async (photos) => {
      for (const photo of photos) {
        const hasFile = (await files.getByteCount(files.getStorageUri(photo.fileUri))) !== null;
        const time = { timestampMs: photo.takenAt, utcOffsetMinutes: photo.utcOffsetMinutes };
        const path = hasFile ? generatePath(photo.scientificName ?? excursion.name, time) : null;
        rows.push({ photo, excursion, path });
        await passCheckpoint();
      }
    });
  }
  return rows;
}

export function groupPathsByFindId(rows: readonly PhotoRow[]): Map<string, string[]> {
  const pathsByFindId = new Map<string, string[]>();
  for (const { photo, path } of rows) {
    if (photo.findId === null || path === null) continue;
    pathsByFindId.set(photo.findId, [...(pathsByFindId.get(photo.findId) ?? []), path]);
  }
  return pathsByFindId;
}
