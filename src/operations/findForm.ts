import { deleteAttributeLock, getLockedValues, upsertAttributeLock } from '~/db/attributeLocks';
import { listFindAttributes, listTemplateAttributes, replaceFindAttributes } from '~/db/attributes';
import type { Database, SqlReader, Transaction } from '~/db/connection';
import { getExcursion } from '~/db/excursions';
import { deleteFindDraft, getFindDraft } from '~/db/findDrafts';
import { attachDraftPhotos } from '~/db/findPhotos';
import { type FindSequence, getFind, getFindSequence, upsertFind } from '~/db/finds';
import { toDefinition } from '~/lib/attributes/attributeDefinition';
import type { Attribute, AttributeValues, Find, Template } from '~/lib/entities';
import type { FindAttributeState } from '~/lib/finds/findAttributes';
import {
  createFindDraft,
  type FindDraft,
  type FindPrefill,
  isRetrospectiveEntry,
  parseCount,
  toFindDraft,
} from '~/lib/finds/findDraft';
import { requireTemplate } from './templates';

export interface FindFormData {
  initialDraft: FindDraft;
  /** Null for a new find. */
  savedFind: Find | null;
  /** The form's state for `savedFind`, without the changes of a resumed draft. */
  savedDraft: FindDraft | null;
  sequence: FindSequence | null;
  template: Template;
  /** Deleted ones included. */
  templateAttributes: Attribute[];
  /** Whether `initialDraft` was stored by a form that never closed. */
  isResumed: boolean;
  isRetrospective: boolean;
}

/** A form shows a lock as closed where its value is the one that the next finds get. */
function getLockStates(
  values: AttributeValues,
  lockedValues: AttributeValues,
): FindDraft['lockStates'] {
  const lockedIds = Object.keys(lockedValues).filter((id) => values[id] === lockedValues[id]);
  return Object.fromEntries(lockedIds.map((id) => [id, true]));
}

async function loadSavedDraft(reader: SqlReader, find: Find): Promise<FindDraft> {
  return {
    ...toFindDraft(find),
    ownAttributes: (await listFindAttributes(reader, find.id)).map(toDefinition),
    lockStates: getLockStates(find.values, await getLockedValues(reader, find.excursionId)),
  };
}

/** As in quick entry, an absence gets no locked values. */
async function addLockedValues(reader: SqlReader, draft: FindDraft): Promise<FindDraft> {
  if (parseCount(draft.countText) === 0) return draft;
  const values = await getLockedValues(reader, draft.excursionId);
  return { ...draft, values, lockStates: getLockStates(values, values) };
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
  const savedDraft = savedFind && (await loadSavedDraft(reader, savedFind));
  const initialDraft =
    storedDraft ??
    savedDraft ??
    (await addLockedValues(reader, createFindDraft(findId, excursion, prefill, nowMs)));
  return {
    initialDraft,
    savedFind,
    savedDraft,
    sequence: savedFind && (await getFindSequence(reader, findId)),
    template: await requireTemplate(reader, initialDraft.templateId),
    templateAttributes: await listTemplateAttributes(reader, initialDraft.templateId),
    isResumed: storedDraft !== null,
    isRetrospective: isRetrospectiveEntry(excursion, nowMs),
  };
}

async function saveAttributeState(
  transaction: Transaction,
  { id, excursionId, values, updatedAt }: Find,
  { ownAttributes, lockStates }: FindAttributeState,
): Promise<void> {
  await replaceFindAttributes(transaction, id, ownAttributes, updatedAt);
  for (const [attributeId, isLocked] of Object.entries(lockStates)) {
    const value = isLocked ? values[attributeId] : undefined;
    if (value === undefined) await deleteAttributeLock(transaction, excursionId, attributeId);
    else await upsertAttributeLock(transaction, excursionId, attributeId, value);
  }
}

/**
 * Stores `find` with the photos of its form, and removes its draft. Without `attributeState`, its
 * own attributes and the excursion's locks stay as they are.
 */
export function saveFind(
  database: Database,
  find: Find,
  attributeState?: FindAttributeState,
): Promise<void> {
  return database.write(async (transaction) => {
    await upsertFind(transaction, find);
    if (attributeState) await saveAttributeState(transaction, find, attributeState);
    await attachDraftPhotos(transaction, find.id, find.updatedAt);
    await deleteFindDraft(transaction, find.id);
  });
}
