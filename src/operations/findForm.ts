import type { Database, SqlReader } from '~/db/connection';
import { getExcursion } from '~/db/excursions';
import { deleteFindDraft, getFindDraft } from '~/db/findDrafts';
import { attachDraftPhotos } from '~/db/findPhotos';
import { type FindSequence, getFind, getFindSequence, upsertFind } from '~/db/finds';
import { getTemplate } from '~/db/templates';
import type { Find, Template } from '~/lib/entities';
import {
  createFindDraft,
  type FindDraft,
  type FindPrefill,
  isRetrospectiveEntry,
  toFindDraft,
} from '~/lib/finds/findDraft';

export interface FindFormData {
  initialDraft: FindDraft;
  /** Null for a new find. */
  savedFind: Find | null;
  sequence: FindSequence | null;
  template: Template;
  /** Whether `initialDraft` was stored by a form that never closed. */
  isResumed: boolean;
  isRetrospective: boolean;
}

/** Loads the stored draft with `findId`, or else the saved find, or else starts a new find. */
export async function loadFindForm(
  reader: SqlReader,
  excursionId: string,
  findId: string,
  prefill: FindPrefill,
): Promise<FindFormData> {
  const nowMs = Date.now();
  const excursion = await getExcursion(reader, excursionId);
  if (!excursion) throw new Error(`no excursion has id ${excursionId}`);
  const savedFind = await getFind(reader, findId);
  const storedDraft = await getFindDraft(reader, findId);
  const initialDraft =
    storedDraft ??
    (savedFind ? toFindDraft(savedFind) : createFindDraft(findId, excursion, prefill, nowMs));
  const template = await getTemplate(reader, initialDraft.templateId);
  if (!template) throw new Error(`no template has id ${initialDraft.templateId}`);
  return {
    initialDraft,
    savedFind,
    sequence: savedFind && (await getFindSequence(reader, findId)),
    template,
    isResumed: storedDraft !== null,
    isRetrospective: isRetrospectiveEntry(excursion, nowMs),
  };
}

/** Stores `find` with the photos of its form, and removes its draft. */
export function saveFind(database: Database, find: Find): Promise<void> {
  return database.write(async (transaction) => {
    await upsertFind(transaction, find);
    await attachDraftPhotos(transaction, find.id, find.updatedAt);
    await deleteFindDraft(transaction, find.id);
  });
}
