import {
  type BackupRecords,
  mapRecordTypes,
  RECORD_TYPES,
  type RecordCounts,
  type RecordType,
} from '~/lib/backup/backupRecords';
import type { Excursion, Photo } from '~/lib/entities';
import type { SqlReader, Transaction } from './connection';
import { selectEntities, type Table, upsertEntities } from './table';
import * as tables from './tables';

interface StoredRecords extends BackupRecords {
  photos: Photo;
}

const TABLES: { [Type in RecordType]: Table<StoredRecords[Type]> } = {
  templates: tables.TEMPLATES,
  sites: tables.SITES,
  excursions: tables.EXCURSIONS,
  finds: tables.FINDS,
  attributes: tables.ATTRIBUTES,
  photos: tables.PHOTOS,
  series: tables.SERIES,
  measurements: tables.MEASUREMENTS,
};

const PAGE_SIZE = 200;
const IS_LISTED_ID = 'id IN (SELECT value FROM json_each(?))';

interface PageKey {
  rowId: number;
}

interface BackupContents {
  recordCounts: RecordCounts;
  photoByteCount: number;
}

export async function getBackupContents(reader: SqlReader): Promise<BackupContents> {
  const countColumns = RECORD_TYPES.map(
    (type) => `(SELECT count(*) FROM ${TABLES[type].name}) AS ${type}`,
  );
  const row = await reader.getFirstRow<RecordCounts & { photoByteCount: number | null }>(
    `SELECT ${countColumns.join()}, (SELECT sum(byteCount) FROM photos) AS photoByteCount`,
  );
  return {
    recordCounts: mapRecordTypes((type) => row?.[type] ?? 0),
    photoByteCount: row?.photoByteCount ?? 0,
  };
}

/** Passes every record of `type` to `onRecords`, one page at a time, in insertion order. */
export async function readStoredRecords<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  onRecords: (records: StoredRecords[Type][]) => Promise<void>,
): Promise<void> {
  const table = TABLES[type];
  const sql = `SELECT rowid AS rowId, * FROM ${table.name} WHERE rowid > ? ORDER BY rowid LIMIT ?`;
  const readPage = (lastRowId: number): Promise<(StoredRecords[Type] & PageKey)[]> =>
    selectEntities<StoredRecords[Type], PageKey>(reader, table, sql, [lastRowId, PAGE_SIZE]);
  let records = await readPage(0);
  while (records.length > 0) {
    await onRecords(records);
    records = await readPage(Math.max(...records.map((record) => record.rowId)));
  }
}

export function listPhotoFiles(reader: SqlReader): Promise<Pick<Photo, 'id' | 'fileUri'>[]> {
  return reader.getRows('SELECT id, fileUri FROM photos ORDER BY rowid');
}

/** Returns this phone's versions of `records`, by ID. */
export async function getLocalRecords<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  records: readonly { id: string }[],
): Promise<Map<string, StoredRecords[Type]>> {
  const table = TABLES[type];
  const sql = `SELECT * FROM ${table.name} WHERE ${IS_LISTED_ID}`;
  const ids = JSON.stringify(records.map((record) => record.id));
  const localRecords = await selectEntities(reader, table, sql, [ids]);
  return new Map(localRecords.map((record) => [record.id, record]));
}

/** Stores what `mergeRecord` returns for each of `records`, unless that is the local record. */
export async function storeMergedRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly BackupRecords[Type][],
  mergeRecord: RecordMerger<Type>,
): Promise<void> {
  const localRecords = await getLocalRecords(transaction, type, records);
  const changedRecords = records
    .map((record) => mergeRecord(localRecords.get(record.id), record))
    .filter((record) => record !== localRecords.get(record.id));
  await upsertEntities(transaction, TABLES[type], changedRecords);
}

export type RecordMerger<Type extends RecordType> = (
  local: StoredRecords[Type] | undefined,
  restored: BackupRecords[Type],
) => StoredRecords[Type];

/** Clears `deletedAt` of the attributes `ids`, except where their template shows that key already. */
export async function undeleteAttributes(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  const sql = `UPDATE OR IGNORE attributes SET deletedAt = NULL WHERE ${IS_LISTED_ID}`;
  await transaction.runStatement(sql, [JSON.stringify(ids)]);
}

/** Moves the end of `excursion` to its last find, unless it is active here or was edited since. */
export async function endAtLastFind(transaction: Transaction, excursion: Excursion): Promise<void> {
  await transaction.runStatement(
    `UPDATE excursions SET endedAt = max(endedAt,
       coalesce((SELECT max(observedAt) FROM finds WHERE excursionId = ?1), endedAt))
     WHERE id = ?1 AND updatedAt = ?2 AND endedAt IS NOT NULL`,
    [excursion.id, excursion.updatedAt],
  );
}
