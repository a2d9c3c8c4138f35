import type { ExportJob } from '~/lib/entities';
import type { Database, SqlReader } from './connection';
import { deleteEntity, selectEntities, upsertEntities } from './table';
import { EXPORT_JOBS } from './tables';

export function saveExportJob(database: Database, job: ExportJob): Promise<void> {
  return database.write((transaction) => upsertEntities(transaction, EXPORT_JOBS, [job]), {
    isSilent: true,
  });
}

export function deleteExportJob(database: Database, id: string): Promise<void> {
  return database.write((transaction) => deleteEntity(transaction, EXPORT_JOBS, id), {
    isSilent: true,
  });
}

export function listExportJobs(reader: SqlReader): Promise<ExportJob[]> {
  return selectEntities(reader, EXPORT_JOBS, 'SELECT * FROM exportJobs ORDER BY createdAt');
}
