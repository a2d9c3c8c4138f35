import type { SqliteConnection, SqliteService } from '~/services/sqlite';
import { createDatabase, type Database } from '../connection';
import { openMigratedDatabase } from '../openMigratedDatabase';

/**
 * The schema of `reference.db` and `imported.db`.
 *
 * A database consists of segments, and every key starts with the segment. An import therefore
 * writes to a small part of each table, however many rows precede it. `terms` is the search
 * index; its key order is the ranking order, so a query can stop at its limit.
 */
export const TAXA_SCHEMA = `
CREATE TABLE taxonDatabases (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  version TEXT NOT NULL,
  importedAt INTEGER,
  recordCount INTEGER NOT NULL DEFAULT 0,
  isComplete INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE segments (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  databaseId TEXT NOT NULL REFERENCES taxonDatabases
) STRICT;

CREATE TABLE classifications (
  segmentId INTEGER NOT NULL,
  id INTEGER NOT NULL,
  rank TEXT NOT NULL,
  family TEXT NOT NULL,
  kingdom TEXT NOT NULL,
  organismGroup TEXT,
  PRIMARY KEY (segmentId, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE names (
  segmentId INTEGER NOT NULL,
  id INTEGER NOT NULL,
  classificationId INTEGER NOT NULL,
  scientificName TEXT NOT NULL,
  author TEXT NOT NULL,
  acceptedName TEXT NOT NULL,
  isMisapplied INTEGER NOT NULL,
  vernacularDe TEXT NOT NULL,
  vernacularEn TEXT NOT NULL,
  PRIMARY KEY (segmentId, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE terms (
  segmentId INTEGER NOT NULL,
  kind INTEGER NOT NULL,
  priority INTEGER NOT NULL,
  term TEXT NOT NULL,
  nameId INTEGER NOT NULL,
  groupIndex INTEGER,
  isLookupOnly INTEGER NOT NULL,
  PRIMARY KEY (segmentId, kind, priority, term, nameId)
) STRICT, WITHOUT ROWID;
`;

// Nothing else opens the file, so one lock serves all queries. The cache holds 32 MB.
const REFERENCE_PRAGMAS = `
  PRAGMA query_only = ON;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA cache_size = -32000;
`;

/** The two open files that hold names. */
export interface TaxonStorage {
  reference: Database;
  imported: Database;
}

export function openImportedDatabase(sqlite: SqliteService): Promise<Database> {
  return openMigratedDatabase(sqlite, 'imported.db', [TAXA_SCHEMA]);
}

export async function openReferenceDatabase(connection: SqliteConnection): Promise<Database> {
  await connection.executeScript(REFERENCE_PRAGMAS);
  return createDatabase(connection);
}
