import { openSqliteConnection } from '~/adapters/sqliteConnection';
import type { SqliteConnection, SqliteService } from '~/services/sqlite';

const connections = new Map<string, SqliteConnection>();

let isInTransaction = false;

function trackTransactions(connection: SqliteConnection): SqliteConnection {
  return {
    ...connection,
    async executeScript(sql) {
      if (sql.startsWith('BEGIN')) isInTransaction = true;
      try {
        await connection.executeScript(sql);
      } finally {
        if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
      }
    },
  };
}

export const browserSqlite: SqliteService = {
  async openConnection(fileName) {
    const connection = await openSqliteConnection(fileName);
    connections.set(fileName, connection);
    return fileName === 'records.db' ? trackTransactions(connection) : connection;
  },
};

/** Resolves at the first frame in which the app has no open transaction on `records.db`. */
export async function waitForWrites(): Promise<void> {
  do {
    await new Promise(requestAnimationFrame);
  } while (isInTransaction);
}

/** The browser allows one connection per file, so the preview's controls share the app's. */
export function getOpenConnection(fileName: string): SqliteConnection {
  const connection = connections.get(fileName);
  if (!connection) throw new Error(`the app has not opened ${fileName}`);
  return connection;
}
