import { openRecordsDatabase } from '~/db/recordsDatabase';
import { createRecordStorage, type RecordStorage } from '~/operations/recordStorage';
import { createNodeFiles } from './files';
import { createNodeSqlite } from './sqlite';

/** Opens or creates the app's records and files under `rootDirectory`. */
export async function openNodeRecordStorage(rootDirectory: string): Promise<RecordStorage> {
  const files = createNodeFiles(rootDirectory);
  const database = await openRecordsDatabase(createNodeSqlite(files.getStorageUri('databases')));
  return createRecordStorage(database, files);
}
