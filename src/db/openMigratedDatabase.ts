import type { SqliteService } from '~/services/sqlite';
import { createDatabase, type Database } from './connection';

// `synchronous = FULL` makes a confirmed write survive a flat battery.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
`;

export class NewerSchemaError extends Error {
  constructor(fileName: string, storedVersion: number, supportedVersion: number) {
    super(`${fileName} has schema version ${storedVersion}, expected at most ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/**
 * Opens `fileName` and applies the missing `migrations` in one transaction. The schema version is
 * the number of applied migrations. A file that cannot be opened or migrated stays unchanged.
 */
export async function openMigratedDatabase(
  sqlite: SqliteService,
  fileName: string,
  migrations: readonly string[],
): Promise<Database> {
  const connection = await sqlite.openConnection(fileName);
  const database = createDatabase(connection);
  try {
    const versionRow = await database.getFirstRow<{ user_version: number }>('PRAGMA user_version');
    const storedVersion = versionRow?.user_version ?? 0;
    if (storedVersion > migrations.length) {
      throw new NewerSchemaError(fileName, storedVersion, migrations.length);
    }
    await connection.executeScript(CONNECTION_PRAGMAS);
    if (storedVersion < migrations.length) {
      await database.write(async (transaction) => {
        for (const sql of migrations.slice(storedVersion)) await transaction.executeScript(sql);
        await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
      });
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
