export type SqlValue = string | number | null;

/** One open SQLite connection. Calls must not overlap; `createDatabase` serializes them. */
export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Returns the number of changed rows. */
  runStatement(sql: string, parameters: readonly SqlValue[]): Promise<number>;
  getRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteService {
  /** Opens or creates `fileName` in private storage, with SQLite's default pragmas. */
  openConnection(fileName: string): Promise<SqliteConnection>;
}
