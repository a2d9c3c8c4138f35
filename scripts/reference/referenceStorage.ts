import { constants, copyFileSync } from 'node:fs';
import path from 'node:path';
import { openImportedDatabase, openReferenceDatabase, type TaxonStorage } from '~/db/taxa/schema';
import { openNodeConnection } from '../../dev/node/sqlite';
import { withTemporaryDirectory } from '../../dev/node/temporaryDirectory';
import { REFERENCE_DIRECTORY, REFERENCE_FILE_NAME } from './referenceFiles';

/**
 * Runs `task` on the built `reference.db`, with no imported lists. Like the app, it opens a copy
 * of its own, because the connection locks the file.
 */
export function withReferenceStorage<Result>(
  task: (storage: TaxonStorage) => Promise<Result>,
  referenceDirectory: string = REFERENCE_DIRECTORY,
): Promise<Result> {
  return withTemporaryDirectory(async (directory) => {
    const copyPath = path.join(directory, REFERENCE_FILE_NAME);
    const sourcePath = path.join(referenceDirectory, REFERENCE_FILE_NAME);
    copyFileSync(sourcePath, copyPath, constants.COPYFILE_FICLONE);
    const reference = await openReferenceDatabase(openNodeConnection(copyPath));
    const imported = await openImportedDatabase({
      openConnection: async () => openNodeConnection(':memory:'),
    });
    try {
      return await task({ reference, imported });
    } finally {
      await imported.close();
      await reference.close();
    }
  });
}
