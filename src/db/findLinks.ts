import type { SqlReader, Transaction } from './connection';

/** Tables whose rows lose their `findId`, but stay, when the find is deleted. */
type LinkedTable = 'photos' | 'series';

export async function listLinkedIds(
  reader: SqlReader,
  table: LinkedTable,
  findId: string,
): Promise<string[]> {
  const rows = await reader.getRows<{ id: string }>(`SELECT id FROM ${table} WHERE findId = ?`, [
    findId,
  ]);
  return rows.map((row) => row.id);
}

export async function linkToFind(
  transaction: Transaction,
  table: LinkedTable,
  ids: readonly string[],
  findId: string,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE ${table} SET findId = ? WHERE id IN (SELECT value FROM json_each(?))`,
    [findId, JSON.stringify(ids)],
  );
}
