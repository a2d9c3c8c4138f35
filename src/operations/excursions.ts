import { activateExcursion } from '~/db/activeExcursion';
import type { Database } from '~/db/connection';
import { getExcursion, upsertExcursion } from '~/db/excursions';
import { deleteEntity } from '~/db/table';
import { EXCURSIONS } from '~/db/tables';
import type { Excursion } from '~/lib/entities';
import { createId } from '~/lib/ids';
import { getToday } from '~/lib/time/localTime';
import type { RecordStorage } from './recordStorage';

export type ExcursionFields = Pick<
  Excursion,
  'name' | 'date' | 'observers' | 'templateId' | 'siteId' | 'notes'
>;

/** Returns the new excursion's ID. An excursion for today becomes the active one. */
export async function createExcursion(
  database: Database,
  fields: ExcursionFields,
): Promise<string> {
  const id = createId();
  const nowMs = Date.now();
  const timestamps = { startedAt: null, endedAt: null, createdAt: nowMs, updatedAt: nowMs };
  await database.write(async (transaction) => {
    await upsertExcursion(transaction, { ...fields, ...timestamps, id });
    if (fields.date === getToday()) await activateExcursion(transaction, id, nowMs);
  });
  return id;
}

export function updateExcursion(
  database: Database,
  id: string,
  fields: Partial<ExcursionFields>,
): Promise<void> {
  return database.write(async (transaction) => {
    const excursion = await getExcursion(transaction, id);
    if (!excursion) throw new Error(`no excursion has id ${id}`);
    await upsertExcursion(transaction, { ...excursion, ...fields, updatedAt: Date.now() });
  });
}

/** Deletes the excursion with its finds, photos, photo files, own series and measurements. */
export async function deleteExcursion(storage: RecordStorage, id: string): Promise<void> {
  await storage.database.write((transaction) => deleteEntity(transaction, EXCURSIONS, id));
  await storage.deleteOrphanedFiles();
}
