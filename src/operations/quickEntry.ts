import { listAttributeLocks } from '~/db/attributeLocks';
import { listTemplateAttributes } from '~/db/attributes';
import type { Database } from '~/db/connection';
import { getFind, setFindCount, upsertFind } from '~/db/finds';
import type { Find } from '~/lib/entities';

/**
 * Saves `find` with the excursion's locked values. Returns false, and saves nothing, if that
 * leaves a required attribute unfilled. An absence has nothing to describe, so it needs no values.
 */
export function saveQuickFind(database: Database, find: Find): Promise<boolean> {
  return database.write(async (transaction) => {
    if (find.count === 0) {
      await upsertFind(transaction, find);
      return true;
    }
    const locks = await listAttributeLocks(transaction, find.excursionId);
    const values = Object.fromEntries(locks.map(({ attribute, value }) => [attribute.id, value]));
    const attributes = await listTemplateAttributes(transaction, find.templateId);
    const isComplete = attributes.every(
      ({ id, required, deletedAt }) => !required || deletedAt !== null || id in values,
    );
    if (isComplete) await upsertFind(transaction, { ...find, values });
    return isComplete;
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
