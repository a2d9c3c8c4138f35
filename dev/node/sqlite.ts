import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { SqliteConnection, SqliteService, SqlValue } from '~/services/sqlite';

export function openNodeConnection(filePath: string, { readOnly = false } = {}): SqliteConnection {
  const database = new Database(filePath, { readOnly });
  // Phones start with foreign keys off; this driver would hide a missing pragma.
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters) => database.run(sql, [...parameters]).changes,
    getRows: async <Row>(sql: string, parameters: readonly SqlValue[]) =>
      database.all(sql, [...parameters]) as Row[],
    async close() {
      if (database.isOpen) database.close();
    },
  };
}

export function createNodeSqlite(directory: string): SqliteService {
  return {
    async openConnection(fileName) {
      mkdirSync(directory, { recursive: true });
      return openNodeConnection(path.join(directory, fileName));
    },
  };
}
