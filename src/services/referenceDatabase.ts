import type { SqliteConnection } from './sqlite';

/** Describes the bundled `reference.db`. The build writes it to `manifest.json`. */
export interface ReferenceManifest {
  /** Changes with the checklists, the schema and the build rules. */
  version: string;
  byteCount: number;
}

export interface ReferenceDatabaseService {
  /**
   * Opens the bundled `reference.db`. If this version is not installed yet, it calls
   * `onInstallStart` and installs it atomically first.
   */
  openConnection(onInstallStart: () => void): Promise<SqliteConnection>;
}
