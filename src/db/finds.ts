import type { Find } from '~/lib/entities';
import type { SqlReader, Transaction } from './connection';
import { getEntity, selectEntities, upsertEntities } from './table';
import { FINDS } from './tables';
import { getSpeciesNamesSql, toContainsPattern } from './textFilter';

interface PhotoSummary {
  photoCount: number;
  firstPhotoUri: string | null;
}

export type FindSummary = Find & PhotoSummary;

/** A find's index and neighbours among its excursion's finds, in chronological order. */
export interface FindSequence {
  index: number;
  findCount: number;
  previousFindId: string | null;
  nextFindId: string | null;
}

export function getFind(reader: SqlReader, id: string): Promise<Find | null> {
  return getEntity(reader, FINDS, id);
}

/** Lists an excursion's finds, newest first. `filterText` matches any name of the species. */
export function listFindSummaries(
  reader: SqlReader,
  excursionId: string,
  filterText: string,
  limit: number,
): Promise<FindSummary[]> {
  return selectEntities<Find, PhotoSummary>(
    reader,
    FINDS,
    `SELECT finds.*,
       (SELECT count(*) FROM photos WHERE findId = finds.id) AS photoCount,
       (SELECT fileUri FROM photos WHERE findId = finds.id ORDER BY takenAt) AS firstPhotoUri
     FROM finds
     WHERE excursionId = ?1 AND (${getSpeciesNamesSql('finds')} GLOB ?2 OR enteredName GLOB ?2)
     ORDER BY observedAt DESC, id DESC LIMIT ?3`,
    [excursionId, toContainsPattern(filterText), limit],
  );
}

export function getFindSequence(reader: SqlReader, id: string): Promise<FindSequence | null> {
  const siblings = 'FROM finds WHERE excursionId = find.excursionId AND (observedAt, id)';
  const sortKey = '(find.observedAt, find.id)';
  return reader.getFirstRow(
    `SELECT
       (SELECT count(*) ${siblings} < ${sortKey}) AS "index",
       (SELECT sum(findCount) FROM excursionSpecies WHERE excursionId = find.excursionId) AS findCount,
       (SELECT id ${siblings} < ${sortKey} ORDER BY observedAt DESC, id DESC) AS previousFindId,
       (SELECT id ${siblings} > ${sortKey} ORDER BY observedAt, id) AS nextFindId
     FROM finds AS find WHERE id = ?`,
    [id],
  );
}

export function upsertFind(transaction: Transaction, find: Find): Promise<void> {
  return upsertEntities(transaction, FINDS, [find]);
}

export async function setFindCount(
  transaction: Transaction,
  id: string,
  count: number | null,
  nowMs: number,
): Promise<void> {
  const sql = 'UPDATE finds SET count = ?, updatedAt = ? WHERE id = ?';
  await transaction.runStatement(sql, [count, nowMs, id]);
}
