import type { FindDraft } from '~/lib/finds/findDraft';
import type { SqlReader, Transaction } from './connection';

interface DraftRow {
  stateJson: string;
}

function parseDraftRow(row: DraftRow | null): FindDraft | null {
  return row && JSON.parse(row.stateJson);
}

export async function getFindDraft(reader: SqlReader, findId: string): Promise<FindDraft | null> {
  return parseDraftRow(
    await reader.getFirstRow('SELECT stateJson FROM findDrafts WHERE findId = ?', [findId]),
  );
}

export async function getLatestFindDraft(reader: SqlReader): Promise<FindDraft | null> {
  return parseDraftRow(
    await reader.getFirstRow('SELECT stateJson FROM findDrafts ORDER BY updatedAt DESC LIMIT 1'),
  );
}

export async function upsertFindDraft(transaction: Transaction, draft: FindDraft): Promise<void> {
  await transaction.runStatement('INSERT OR REPLACE INTO findDrafts VALUES (?, ?, ?, ?)', [
    draft.findId,
    draft.excursionId,
    JSON.stringify(draft),
    Date.now(),
  ]);
}

export async function deleteFindDraft(transaction: Transaction, findId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM findDrafts WHERE findId = ?', [findId]);
}
