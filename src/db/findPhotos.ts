import type { SqlReader, Transaction } from './connection';

/** Matches the photos of the saved or unsaved find whose ID is the first parameter. */
export const IS_FIND_PHOTO = '(findId = ?1 OR draftFindId = ?1)';

export async function countFindPhotos(reader: SqlReader, findId: string): Promise<number> {
  const sql = `SELECT (SELECT count(*) FROM photos WHERE ${IS_FIND_PHOTO})
    + (SELECT count(*) FROM pendingPhotos WHERE findId = ?1) AS photoCount`;
  const row = await reader.getFirstRow<{ photoCount: number }>(sql, [findId]);
  return row?.photoCount ?? 0;
}

/** Links the photos that were taken in a new find's form to the saved find. */
export async function attachDraftPhotos(
  transaction: Transaction,
  findId: string,
  nowMs: number,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE photos SET findId = ?1, draftFindId = NULL, updatedAt = ?2 WHERE draftFindId = ?1',
    [findId, nowMs],
  );
}

export async function deleteFindPhotos(transaction: Transaction, findId: string): Promise<void> {
  await transaction.runStatement(`DELETE FROM photos WHERE ${IS_FIND_PHOTO}`, [findId]);
  await transaction.runStatement('DELETE FROM pendingPhotos WHERE findId = ?', [findId]);
}
