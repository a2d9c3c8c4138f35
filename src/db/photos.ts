import type { Photo } from '~/lib/entities';
import type { PhotoScope } from '~/lib/photos/pendingPhoto';
import type { SqlReader, Transaction } from './connection';
import { IS_FIND_PHOTO } from './findPhotos';
import { getFind } from './finds';
import { getEntity, upsertEntities } from './table';
import { PHOTOS } from './tables';

const NO_LIMIT = -1;
const SORT_KEYS = { oldestFirst: 'takenAt, id', newestFirst: 'takenAt DESC, id DESC' };

export type PhotoOrder = keyof typeof SORT_KEYS;

function selectPhotos<Row>(
  reader: SqlReader,
  columns: string,
  { excursionId, findId }: PhotoScope,
  order: PhotoOrder,
  limit: number = NO_LIMIT,
): Promise<Row[]> {
  const condition = findId === null ? 'excursionId = ?1' : IS_FIND_PHOTO;
  return reader.getRows(
    `SELECT ${columns} FROM photos WHERE ${condition} ORDER BY ${SORT_KEYS[order]} LIMIT ?2`,
    [findId ?? excursionId, limit],
  );
}

export function getPhoto(reader: SqlReader, id: string): Promise<Photo | null> {
  return getEntity(reader, PHOTOS, id);
}

export function listPhotos(
  reader: SqlReader,
  scope: PhotoScope,
  order: PhotoOrder,
  limit?: number,
): Promise<Photo[]> {
  return selectPhotos(reader, '*', scope, order, limit);
}

export async function listPhotoIds(
  reader: SqlReader,
  scope: PhotoScope,
  order: PhotoOrder,
): Promise<string[]> {
  const rows = await selectPhotos<Pick<Photo, 'id'>>(reader, 'id', scope, order);
  return rows.map((row) => row.id);
}

/** Inserts `photo`. If its find is not saved yet, `findId` is stored as `draftFindId`. */
export async function insertPhoto(
  transaction: Transaction,
  photo: Omit<Photo, 'draftFindId'>,
): Promise<void> {
  const { findId } = photo;
  const isDraft = findId !== null && !(await getFind(transaction, findId));
  const link = isDraft ? { findId: null, draftFindId: findId } : { findId, draftFindId: null };
  await upsertEntities(transaction, PHOTOS, [{ ...photo, ...link }]);
}
