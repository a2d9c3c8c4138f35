import type { SqliteConnection } from './sqlite';

export interface ReferenceDatabaseService {
  /**
   * Opens the bundled `reference.db`. If this version is not installed yet, it calls
   * `onInstallStart` and installs it atomically first.
   */
  openConnection(onInstallStart: () => void): Promise<SqliteConnection>;
}
