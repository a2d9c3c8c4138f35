import type { Database } from '~/db/connection';
import type { RecordStorage } from '~/operations/recordStorage';
import { openNodeRecordStorage } from '../node/recordStorage';
import { createTemporaryDirectory, removeDirectory } from '../node/temporaryDirectory';
import { insertRecords, type RecordSet } from '../records/recordSet';
import { registerCleanup } from './cleanupAfterEach';

/** Returns a new directory that is removed after the current test. */
export function createTestDirectory(): string {
  const directory = createTemporaryDirectory();
  registerCleanup(() => removeDirectory(directory));
  return directory;
}

/** Opens real SQLite and real files that hold `records`. It writes no photo files. */
export async function createTestStorage(
  records: RecordSet = {},
  rootDirectory: string = createTestDirectory(),
): Promise<RecordStorage> {
  const storage = await openNodeRecordStorage(rootDirectory);
  registerCleanup(() => storage.database.close());
  await insertRecords(storage.database, records);
  return storage;
}

export async function createTestDatabase(records: RecordSet = {}): Promise<Database> {
  return (await createTestStorage(records)).database;
}
