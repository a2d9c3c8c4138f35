import { getLockedValues } from '~/db/attributeLocks';
import { listTemplateAttributes } from '~/db/attributes';
import type { Database, SqlReader } from '~/db/connection';
import { getFind, setFindCount, upsertFind } from '~/db/finds';
import { isActiveAttribute } from '~/lib/attributes/attributeDefinition';
import { findInvalidAttributeId, NEW_FIND_CONTEXT } from '~/lib/attributes/attributeValues';
import type { Find } from '~/lib/entities';

async function hasValidValues(reader: SqlReader, { templateId, values }: Find): Promise<boolean> {
  const attributes = await listTemplateAttributes(reader, templateId);
  return !findInvalidAttributeId(attributes.filter(isActiveAttribute), values, NEW_FIND_CONTEXT);
}

/** Returns true if `find` is an absence that must go through the form to get a positive count. */
export async function needsRequiredValues(reader: SqlReader, find: Find): Promise<boolean> {
  return find.count === 0 && !(await hasValidValues(reader, find));
}

/**
 * Saves `find` with the excursion's locked values. Returns false, and saves nothing, if that
 * leaves a required attribute unfilled or a locked value is no longer valid. An absence has
 * nothing to describe, so it needs no values.
 */
export function saveQuickFind(database: Database, find: Find): Promise<boolean> {
  return database.write(async (transaction) => {
    if (find.count === 0) {
      await upsertFind(transaction, find);
      return true;
    }
    const values = await getLockedValues(transaction, find.excursionId);
    if (!(await hasValidValues(transaction, { ...find, values }))) return false;
    await upsertFind(transaction, { ...find, values });
    return true;
  });
}

export interface CountChange {
  previousCount: number | null;
  count: number;
}

/** Reads the count inside the transaction, so that taps in quick succession all add up. */
export function incrementFindCount(database: Database, findId: string): Promise<CountChange> {
  return database.write(async (transaction) => {
    const find = await getFind(transaction, findId);
    if (!find) throw new Error(`no find has id ${findId}`);
    const count = (find.count ?? 0) + 1;
    await setFindCount(transaction, findId, count, Date.now());
    return { previousCount: find.count, count };
  });
}
