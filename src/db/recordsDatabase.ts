import type { SqliteService } from '~/services/sqlite';
import type { Database } from './connection';
import { INITIAL_SCHEMA } from './migrations/001InitialSchema';
import { openMigratedDatabase } from './openMigratedDatabase';

/** Append only: a released migration never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

export function openRecordsDatabase(sqlite: SqliteService): Promise<Database> {
  return openMigratedDatabase(sqlite, 'records.db', MIGRATIONS);
}
