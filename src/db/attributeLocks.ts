import type { Attribute, AttributeValue, AttributeValues } from '~/lib/entities';
import type { SqlReader, Transaction } from './connection';
import { selectEntities } from './table';
import { ATTRIBUTES } from './tables';

/** A value that is carried to the next finds of an excursion. */
export interface AttributeLock {
  attribute: Attribute;
  value: AttributeValue;
}

/** Lists the locks on the attributes that the excursion's template currently shows. */
export async function listAttributeLocks(
  reader: SqlReader,
  excursionId: string,
): Promise<AttributeLock[]> {
  const rows = await selectEntities<Attribute, { valueJson: string }>(
    reader,
    ATTRIBUTES,
    `SELECT attributes.*, valueJson
     FROM attributeLocks
     JOIN attributes ON attributes.id = attributeId
     JOIN excursions ON excursions.id = excursionId AND excursions.templateId = attributes.templateId
     WHERE excursionId = ? AND deletedAt IS NULL ORDER BY "order"`,
    [excursionId],
  );
  return rows.map(({ valueJson, ...attribute }) => ({ attribute, value: JSON.parse(valueJson) }));
}

export async function getLockedValues(
  reader: SqlReader,
  excursionId: string,
): Promise<AttributeValues> {
  const locks = await listAttributeLocks(reader, excursionId);
  return Object.fromEntries(locks.map(({ attribute, value }) => [attribute.id, value]));
}

export async function upsertAttributeLock(
  transaction: Transaction,
  excursionId: string,
  attributeId: string,
  value: AttributeValue,
): Promise<void> {
  await transaction.runStatement('INSERT OR REPLACE INTO attributeLocks VALUES (?, ?, ?)', [
    excursionId,
    attributeId,
    JSON.stringify(value),
  ]);
}

export async function deleteAttributeLock(
  transaction: Transaction,
  excursionId: string,
  attributeId: string,
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM attributeLocks WHERE excursionId = ? AND attributeId = ?',
    [excursionId, attributeId],
  );
}
