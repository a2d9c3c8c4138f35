import type { FindDraft } from '~/lib/finds/findDraft';
import type { SqlReader, Transaction } from './connection';

export interface StoredFindDraft extends FindDraft {
  /** The state of the saved find when the edit began. Null for a new find. */
  baseDraft: FindDraft | null;
}

interface DraftRow {
  stateJson: string;
}

function parseDraftRow(row: DraftRow | null): StoredFindDraft | null {
  return row && JSON.parse(row.stateJson);
}

export async function getFindDraft(
  reader: SqlReader,
  findId: string,
): Promise<StoredFindDraft | null> {
  return parseDraftRow(
    await reader.getFirstRow('SELECT stateJson FROM findDrafts WHERE findId = ?', [findId]),
  );
}

export async function getLatestFindDraft(reader: SqlReader): Promise<FindDraft | null> {
  return parseDraftRow(
    await reader.getFirstRow('SELECT stateJson FROM findDrafts ORDER BY updatedAt DESC LIMIT 1'),
  );
}

/**
 * Stores nothing if the new find of `draft` has been saved, or its saved find deleted. A location
 * fix can change a form after either, and its draft must not outlive the find.
 */
export async function upsertFindDraft(
  transaction: Transaction,
  draft: StoredFindDraft,
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR REPLACE INTO findDrafts SELECT ?1, ?2, ?3, ?4
     WHERE EXISTS (SELECT 1 FROM finds WHERE id = ?1) = ?5`,
    [draft.findId, draft.excursionId, JSON.stringify(draft), Date.now(), draft.baseDraft ? 1 : 0],
  );
}

export async function deleteFindDraft(transaction: Transaction, findId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM findDrafts WHERE findId = ?', [findId]);
}
