import type { TaxonDatabase } from '~/lib/taxa/checklist';
import type { Database, SqlReader } from '../connection';

export type NewTaxonDatabase = Omit<TaxonDatabase, 'builtIn' | 'recordCount'>;

/** Lists the complete databases of one file, in the order they were written, sections last. */
export async function listTaxonDatabases(reader: SqlReader): Promise<TaxonDatabase[]> {
  const rows = await reader.getRows<Omit<TaxonDatabase, 'builtIn'>>(
    `SELECT id, name, kind, version, recordCount, importedAt
     FROM taxonDatabases WHERE isComplete ORDER BY kind = 'section', rowid`,
  );
  return rows.map((row) => ({ ...row, builtIn: row.kind !== 'imported' }));
}

/** Adds a database that is neither listed nor searched until `completeTaxonDatabase`. */
export async function insertTaxonDatabase(
  database: Database,
  { id, name, kind, version, importedAt }: NewTaxonDatabase,
): Promise<void> {
  await database.write(
    (transaction) =>
      transaction.runStatement(
        'INSERT INTO taxonDatabases (id, name, kind, version, importedAt) VALUES (?, ?, ?, ?, ?)',
        [id, name, kind, version, importedAt],
      ),
    { isSilent: true },
  );
}

export async function completeTaxonDatabase(
  database: Database,
  databaseId: string,
  recordCount: number,
): Promise<void> {
  await database.write((transaction) =>
    transaction.runStatement(
      'UPDATE taxonDatabases SET recordCount = ?, isComplete = 1 WHERE id = ?',
      [recordCount, databaseId],
    ),
  );
}

function deleteSegment(database: Database, segmentId: number): Promise<void> {
  return database.write(
    async (transaction) => {
      for (const table of ['terms', 'names', 'classifications']) {
        await transaction.runStatement(`DELETE FROM ${table} WHERE segmentId = ?`, [segmentId]);
      }
      await transaction.runStatement('DELETE FROM segments WHERE id = ?', [segmentId]);
    },
    { isSilent: true },
  );
}

/** Hides the database at once, then deletes it by segment so that searches can run in between. */
export async function deleteTaxonDatabase(database: Database, databaseId: string): Promise<void> {
  await database.write((transaction) =>
    transaction.runStatement('UPDATE taxonDatabases SET isComplete = 0 WHERE id = ?', [databaseId]),
  );
  const segments = await database.getRows<{ id: number }>(
    'SELECT id FROM segments WHERE databaseId = ?',
    [databaseId],
  );
  for (const segment of segments) await deleteSegment(database, segment.id);
  await database.write(
    (transaction) =>
      transaction.runStatement('DELETE FROM taxonDatabases WHERE id = ?', [databaseId]),
    { isSilent: true },
  );
}

/** Deletes what an interrupted import or deletion left behind. */
export async function deleteIncompleteDatabases(database: Database): Promise<void> {
  const rows = await database.getRows<{ id: string }>(
    'SELECT id FROM taxonDatabases WHERE NOT isComplete',
  );
  for (const { id } of rows) await deleteTaxonDatabase(database, id);
}
