import path from 'node:path';
import type { SqlReader } from '~/db/connection';
import { openImportedDatabase } from '~/db/taxa/schema';
import type { SpeciesRecord } from '~/lib/speciesList/speciesRecord';
import {
  type ImportResult,
  importSpeciesList,
  type ImportStorage,
} from '~/operations/speciesImport/importSpeciesList';
import { openSpeciesList } from '~/operations/speciesImport/openSpeciesList';
import type { SqliteService } from '~/services/sqlite';
import { createNodeFiles } from './files';
import { createNodeSqlite } from './sqlite';
import { withTemporaryDirectory } from './temporaryDirectory';

/** Runs `task` on an empty `imported.db` that is deleted afterwards. */
export function withTemporaryImportStorage<Result>(
  task: (storage: ImportStorage) => Promise<Result>,
  createSqlite: (directory: string) => SqliteService = createNodeSqlite,
): Promise<Result> {
  return withTemporaryDirectory(async (directory) => {
    const database = await openImportedDatabase(createSqlite(directory));
    try {
      return await task({ database, files: createNodeFiles(directory) });
    } finally {
      await database.close();
    }
  });
}

/** Imports the file at `filePath` as a user who accepts every suggestion would. */
export async function importWithSuggestedFormat(
  storage: ImportStorage,
  filePath: string,
): Promise<ImportResult> {
  const list = await openSpeciesList(storage.files, filePath);
  return importSpeciesList(storage, list, path.basename(filePath));
}

/** Returns every stored name in file order, including those of incomplete databases. */
export function listStoredRecords(reader: SqlReader): Promise<SpeciesRecord[]> {
  return reader.getRows(
    `SELECT scientificName, author, rank, family, kingdom,
       nullif(acceptedName, '') AS acceptedName, vernacularDe AS vernacular
     FROM names JOIN classifications
       ON classifications.segmentId = names.segmentId AND classifications.id = classificationId
     ORDER BY names.segmentId, names.id`,
  );
}
