import type { Excursion } from '~/lib/entities';
import { MS_PER_HOUR } from '~/lib/time/localTime';
import type { SqlReader, Transaction } from './connection';

export const IDLE_TIMEOUT_MS = 12 * MS_PER_HOUR;

const IS_ACTIVE = 'startedAt IS NOT NULL AND endedAt IS NULL';

const LAST_FIND_TIME = `coalesce(
  (SELECT max(observedAt) FROM finds WHERE excursionId = excursions.id AND observedAt <= ?1),
  startedAt)`;

// Resuming sets `updatedAt`, which restarts the idle period.
const IS_IDLE = `${IS_ACTIVE} AND max(updatedAt, ${LAST_FIND_TIME}) <= ?1 - ${IDLE_TIMEOUT_MS}`;

export function getActiveExcursion(reader: SqlReader): Promise<Excursion | null> {
  return reader.getFirstRow(`SELECT * FROM excursions WHERE ${IS_ACTIVE}`);
}

export async function hasIdleExcursion(reader: SqlReader, nowMs: number): Promise<boolean> {
  return (await reader.getFirstRow(`SELECT 1 FROM excursions WHERE ${IS_IDLE}`, [nowMs])) !== null;
}

/** Ends an excursion that has been idle for `IDLE_TIMEOUT_MS`, at the time of its last find. */
export async function endIdleExcursion(transaction: Transaction, nowMs: number): Promise<void> {
  await transaction.runStatement(
    `UPDATE excursions SET endedAt = max(startedAt, ${LAST_FIND_TIME}), updatedAt = ?1
     WHERE ${IS_IDLE}`,
    [nowMs],
  );
}

export async function endActiveExcursion(transaction: Transaction, nowMs: number): Promise<void> {
  await endIdleExcursion(transaction, nowMs);
  await transaction.runStatement(
    `UPDATE excursions SET endedAt = max(startedAt, ?1), updatedAt = ?1 WHERE ${IS_ACTIVE}`,
    [nowMs],
  );
}

/** Starts or resumes the excursion `id`, and ends the one that was active. */
export async function activateExcursion(
  transaction: Transaction,
  id: string,
  nowMs: number,
): Promise<void> {
  await endActiveExcursion(transaction, nowMs);
  await transaction.runStatement(
    `UPDATE excursions SET startedAt = coalesce(startedAt, ?1), endedAt = NULL, updatedAt = ?1
     WHERE id = ?2`,
    [nowMs, id],
  );
}
