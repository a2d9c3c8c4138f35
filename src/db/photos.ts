import type { Photo } from '~/lib/entities';
import type { PhotoScope } from '~/lib/photos/pendingPhoto';
import type { SqlReader, Transaction } from './connection';
import { IS_FIND_PHOTO } from './findPhotos';
import { getFind } from './finds';
import { upsertEntities } from './table';
import { PHOTOS } from './tables';

const NO_LIMIT = -1;
const SORT_KEYS = { oldestFirst: 'takenAt, id', newestFirst: 'takenAt DESC, id DESC' };

export type PhotoOrder = keyof typeof SORT_KEYS;

export function listPhotos(
  reader: SqlReader,
  { excursionId, findId }: PhotoScope,
  order: PhotoOrder,
  limit: number = NO_LIMIT,
): Promise<Photo[]> {
  const condition = findId === null ? 'excursionId = ?1' : IS_FIND_PHOTO;
  const sql = `SELECT * FROM photos WHERE ${condition} ORDER BY ${SORT_KEYS[order]} LIMIT ?2`;
  return reader.getRows(sql, [findId ?? excursionId, limit]);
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
