import type { SqlReader, Transaction } from './connection';

/** Lists the relative paths of stored files that have no photo row. */
export async function listOrphanedFiles(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getRows<{ fileUri: string }>('SELECT fileUri FROM orphanedFiles');
  return rows.map((row) => row.fileUri);
}

/** Marks files that are about to be written. Inserting a file's photo row removes its mark. */
export async function markOrphanedFiles(
  transaction: Transaction,
  relativePaths: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR IGNORE INTO orphanedFiles SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM photos WHERE fileUri = value)`,
    [JSON.stringify(relativePaths)],
  );
}

export async function unmarkOrphanedFiles(
  transaction: Transaction,
  relativePaths: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM orphanedFiles WHERE fileUri IN (SELECT value FROM json_each(?))',
    [JSON.stringify(relativePaths)],
  );
}
