import { deleteAttributeLock, getLockedValues, upsertAttributeLock } from '~/db/attributeLocks';
import { listFindAttributes, listTemplateAttributes, replaceFindAttributes } from '~/db/attributes';
import type { Database, SqlReader, Transaction } from '~/db/connection';
import { getExcursion } from '~/db/excursions';
import { deleteFindDraft, getFindDraft, type StoredFindDraft } from '~/db/findDrafts';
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
import { rebaseDraft } from '~/lib/finds/rebaseDraft';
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
  /** The values that the excursion's next finds get. Null if those finds have another template. */
  lockedValues: AttributeValues | null;
  /** Whether `initialDraft` was stored by a form that never closed. */
  isResumed: boolean;
  isRetrospective: boolean;
}

async function loadSavedDraft(reader: SqlReader, find: Find): Promise<FindDraft> {
  return toFindDraft(find, (await listFindAttributes(reader, find.id)).map(toDefinition));
}

function resumeDraft(
  { baseDraft, ...draft }: StoredFindDraft,
  savedDraft: FindDraft | null,
): FindDraft {
  return baseDraft && savedDraft ? rebaseDraft(draft, baseDraft, savedDraft) : draft;
}

/** As in quick entry, an absence gets no locked values. */
function addLockedValues(draft: FindDraft, values: AttributeValues): FindDraft {
  if (parseCount(draft.countText) === 0) return draft;
  const lockStates = Object.fromEntries(Object.keys(values).map((id) => [id, true]));
  return { ...draft, values, lockStates };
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
  const lockedValues = await getLockedValues(reader, excursionId);
  const savedFind = await getFind(reader, findId);
  const storedDraft = await getFindDraft(reader, findId);
  const savedDraft = savedFind && (await loadSavedDraft(reader, savedFind));
  const draft =
    (storedDraft ? resumeDraft(storedDraft, savedDraft) : savedDraft) ??
    addLockedValues(createFindDraft(findId, excursion, prefill, nowMs), lockedValues);
  return {
    initialDraft: { ...draft, countText: String(prefill.count ?? draft.countText) },
    savedFind,
    savedDraft,
    sequence: savedFind && (await getFindSequence(reader, findId)),
    template: await requireTemplate(reader, draft.templateId),
    templateAttributes: await listTemplateAttributes(reader, draft.templateId),
    lockedValues: draft.templateId === excursion.templateId ? lockedValues : null,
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
