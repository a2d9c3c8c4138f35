import path from 'node:path';
import { createDatabase } from '~/db/connection';
import { openImportedDatabase, type TaxonStorage } from '~/db/taxa/schema';
import { openNodeConnection } from '../../dev/node/sqlite';
import { REFERENCE_DIRECTORY, REFERENCE_FILE_NAME } from './referenceFiles';

/** Runs `task` on the built `reference.db` in `directory`, with no imported lists. */
export async function withReferenceStorage<Result>(
  task: (storage: TaxonStorage) => Promise<Result>,
  directory: string = REFERENCE_DIRECTORY,
): Promise<Result> {
  const connection = openNodeConnection(path.join(directory, REFERENCE_FILE_NAME), {
    readOnly: true,
  });
  // The Node driver locks the whole file for each read, so parallel commands must wait.
  await connection.executeScript('PRAGMA busy_timeout = 30000');
  const imported = await openImportedDatabase({
    openConnection: async () => openNodeConnection(':memory:'),
  });
  try {
    return await task({ reference: createDatabase(connection), imported });
  } finally {
    await imported.close();
    await connection.close();
  }
}
