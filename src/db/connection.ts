import { createTaskQueue } from '~/lib/async/taskQueue';
import type { SqliteConnection, SqlValue } from '~/services/sqlite';

export interface SqlReader {
  getRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  getFirstRow<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
}

/** Only `Database.write` hands one out, so no statement can write outside a transaction. */
export interface Transaction extends SqlReader {
  executeScript(sql: string): Promise<void>;
  /** Returns the number of changed rows. */
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
}

export interface WriteOptions {
  /** Skips the change notification, for rows that no list displays. */
  isSilent?: boolean;
}

export interface Database extends SqlReader {
  /**
   * Runs `task` in one transaction, and rolls back if it rejects. `task` must use its
   * `transaction` parameter: a call on the database itself would wait for `task` forever.
   */
  write<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    options?: WriteOptions,
  ): Promise<Result>;
  /** Calls `listener` after each committed write. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Returns a number that grows with each change notification. */
  getRevision(): number;
  close(): Promise<void>;
}

function createTransaction(connection: SqliteConnection): Transaction {
  return {
    executeScript: (sql) => connection.executeScript(sql),
    runStatement: (sql, parameters = []) => connection.runStatement(sql, parameters),
    getRows: (sql, parameters = []) => connection.getRows(sql, parameters),
    async getFirstRow<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const rows = await connection.getRows<Row>(sql, parameters);
      return rows[0] ?? null;
    },
  };
}

/**
 * Serializes all calls on `connection`. expo-sqlite runs calls concurrently, and its transaction
 * helpers either let unrelated queries join or lose the `foreign_keys` pragma.
 */
export function createDatabase(connection: SqliteConnection): Database {
  const enqueueTask = createTaskQueue();
  const transaction = createTransaction(connection);
  const listeners = new Set<() => void>();
  let revision = 0;

  async function runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      await connection.executeScript('BEGIN IMMEDIATE');
      const result = await task(transaction);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not hide `error`.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    getRows: (sql, parameters) => enqueueTask(() => transaction.getRows(sql, parameters)),
    getFirstRow: (sql, parameters) => enqueueTask(() => transaction.getFirstRow(sql, parameters)),
    async write(task, { isSilent = false } = {}) {
      const result = await enqueueTask(() => runTransaction(task));
      if (!isSilent) {
        revision += 1;
        listeners.forEach((listener) => listener());
      }
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRevision: () => revision,
    close: () => enqueueTask(() => connection.close()),
  };
}
