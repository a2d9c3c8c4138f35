import { openSqliteConnection } from '~/adapters/sqliteConnection';
import type { SqliteConnection, SqliteService } from '~/services/sqlite';

const connections = new Map<string, SqliteConnection>();

export const browserSqlite: SqliteService = {
  async openConnection(fileName) {
    const connection = await openSqliteConnection(fileName);
    connections.set(fileName, connection);
    return connection;
  },
};

/** The browser allows one connection per file, so the preview's controls share the app's. */
export function getOpenConnection(fileName: string): SqliteConnection {
  const connection = connections.get(fileName);
  if (!connection) throw new Error(`the app has not opened ${fileName}`);
  return connection;
}
