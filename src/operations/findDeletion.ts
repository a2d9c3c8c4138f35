import { listFindAttributes } from '~/db/attributes';
import type { Database } from '~/db/connection';
import { deleteFindDraft } from '~/db/findDrafts';
import { linkToFind, listLinkedIds } from '~/db/findLinks';
import { deleteFindPhotos } from '~/db/findPhotos';
import { getFind, upsertFind } from '~/db/finds';
import { deleteEntity, upsertEntities } from '~/db/table';
import { ATTRIBUTES, FINDS } from '~/db/tables';
import type { Attribute, Find } from '~/lib/entities';
import type { RecordStorage } from './recordStorage';

/** Kept photos stay with the excursion. */
export type PhotoDisposal = 'keepPhotos' | 'deletePhotos';

/** Everything that `restoreFind` needs to undo a deletion. */
export interface DeletedFind {
  find: Find;
  ownAttributes: Attribute[];
  photoIds: string[];
  seriesIds: string[];
}

export async function deleteFind(
  storage: RecordStorage,
  findId: string,
  photoDisposal: PhotoDisposal,
): Promise<DeletedFind> {
  const deletedFind = await storage.database.write(async (transaction) => {
    const find = await getFind(transaction, findId);
    if (!find) throw new Error(`no find has id ${findId}`);
    if (photoDisposal === 'deletePhotos') await deleteFindPhotos(transaction, findId);
    const ownAttributes = await listFindAttributes(transaction, findId);
    const photoIds = await listLinkedIds(transaction, 'photos', findId);
    const seriesIds = await listLinkedIds(transaction, 'series', findId);
    await deleteFindDraft(transaction, findId);
    await deleteEntity(transaction, FINDS, findId);
    return { find, ownAttributes, photoIds, seriesIds };
  });
  if (photoDisposal === 'deletePhotos') await storage.deleteOrphanedFiles();
  return deletedFind;
}

export function restoreFind(
  database: Database,
  { find, ownAttributes, photoIds, seriesIds }: DeletedFind,
): Promise<void> {
  return database.write(async (transaction) => {
    await upsertFind(transaction, find);
    await upsertEntities(transaction, ATTRIBUTES, ownAttributes);
    await linkToFind(transaction, 'photos', photoIds, find.id);
    await linkToFind(transaction, 'series', seriesIds, find.id);
  });
}

/** Keeps the photos if the find is saved, as it is when a save commits during the confirmation. */
export async function discardFindDraft(
  storage: RecordStorage,
  findId: string,
  photoDisposal: PhotoDisposal,
): Promise<void> {
  await storage.database.write(async (transaction) => {
    const isSaved = (await getFind(transaction, findId)) !== null;
    if (photoDisposal === 'deletePhotos' && !isSaved) await deleteFindPhotos(transaction, findId);
    await deleteFindDraft(transaction, findId);
  });
  if (photoDisposal === 'deletePhotos') await storage.deleteOrphanedFiles();
}
