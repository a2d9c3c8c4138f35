import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '~/services/sqlite';

/** `directoryUri` must be an encoded file URI: iOS misreads a plain path that contains a space. */
export async function openSqliteConnection(
  fileName: string,
  directoryUri?: string,
): Promise<SqliteConnection> {
  // On Android, connections to one path share a native object that garbage collection can close.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) =>
      (await database.runAsync(sql, [...parameters])).changes,
    getRows: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
