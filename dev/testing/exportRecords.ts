import { readFile } from 'node:fs/promises';
import { type ExportRequest, writeExportArchive } from '~/operations/export/writeExportArchive';
import { writeFileBytes } from '~/operations/fileStreams';
import type { RecordStorage } from '~/operations/recordStorage';
import { buildExcursion } from '../records/builders';
import { buildExportRequest } from '../records/exportRequest';
import type { RecordSet } from '../records/recordSet';
import { ExportArchive } from './ExportArchive';
import { createTestStorage } from './testStorage';

/** Stores `records`, by default in the default excursion. Each photo's file contains its ID. */
export async function createExportStorage(records: RecordSet): Promise<RecordStorage> {
  const storage = await createTestStorage({ excursions: [buildExcursion()], ...records });
  for (const { id, fileUri } of records.photos ?? [])
    await writeFileBytes(storage.files, storage.files.getStorageUri(fileUri), Buffer.from(id));
  return storage;
}

export async function exportRecords(
  records: RecordSet,
  overrides: Partial<ExportRequest> = {},
): Promise<ExportArchive> {
  const storage = await createExportStorage(records);
  const uri = storage.files.getCacheUri('export.zip');
  await writeExportArchive(storage, buildExportRequest(overrides), uri);
  return new ExportArchive(await readFile(uri));
}
