import {
  type AttributeDefinition,
  isSameAttribute,
  toAttributes,
} from '~/lib/attributes/attributeDefinition';
import type { Attribute } from '~/lib/entities';
import type { SqlReader, Transaction } from './connection';
import { selectEntities, upsertEntities } from './table';
import { ATTRIBUTES } from './tables';

/** Lists a template's attributes in form order, deleted ones included. */
export function listTemplateAttributes(
  reader: SqlReader,
  templateId: string,
): Promise<Attribute[]> {
  const sql = 'SELECT * FROM attributes WHERE templateId = ? ORDER BY "order"';
  return selectEntities(reader, ATTRIBUTES, sql, [templateId]);
}

/** Lists the attributes that belong to one find alone, in form order. */
export function listFindAttributes(reader: SqlReader, findId: string): Promise<Attribute[]> {
  const sql = 'SELECT * FROM attributes WHERE findId = ? ORDER BY "order"';
  return selectEntities(reader, ATTRIBUTES, sql, [findId]);
}

/** Lists the attributes with the given IDs in form order: a template's before a find's own. */
export function listAttributesById(
  reader: SqlReader,
  ids: readonly string[],
): Promise<Attribute[]> {
  return selectEntities(
    reader,
    ATTRIBUTES,
    `SELECT * FROM attributes WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY findId IS NOT NULL, "order"`,
    [JSON.stringify(ids)],
  );
}

/** Returns true if a lock, a draft or a find holds a value of a template's attribute. */
export async function hasAttributeValues(reader: SqlReader, attributeId: string): Promise<boolean> {
  // Searching for `"id":` spares parsing each find. Inside a text value the quotes are escaped.
  const row = await reader.getFirstRow(
    `SELECT 1 FROM attributeLocks WHERE attributeId = ?1
     UNION ALL SELECT 1 FROM findDrafts WHERE instr(stateJson -> 'values', ?2)
     UNION ALL SELECT 1 FROM finds
       WHERE templateId = (SELECT templateId FROM attributes WHERE id = ?1) AND instr("values", ?2)
     LIMIT 1`,
    [attributeId, `${JSON.stringify(attributeId)}:`],
  );
  return row !== null;
}

/**
 * Makes `definitions` the template's form, and marks its other attributes as deleted. An unchanged
 * row keeps its `updatedAt`, by which backups are merged.
 */
export async function replaceTemplateAttributes(
  transaction: Transaction,
  templateId: string,
  definitions: readonly AttributeDefinition[],
  updatedAt: number,
): Promise<void> {
  const storedAttributes = await listTemplateAttributes(transaction, templateId);
  const attributes = toAttributes(definitions, { templateId, findId: null }, updatedAt).map(
    (attribute) =>
      storedAttributes.find((stored) => isSameAttribute(stored, attribute)) ?? attribute,
  );
  // Marking all of them first lets two attributes swap keys despite the unique index.
  await transaction.runStatement(
    'UPDATE attributes SET deletedAt = ?, updatedAt = ? WHERE templateId = ? AND deletedAt IS NULL',
    [Date.now(), updatedAt, templateId],
  );
  await upsertEntities(transaction, ATTRIBUTES, attributes);
}

export async function replaceFindAttributes(
  transaction: Transaction,
  findId: string,
  definitions: readonly AttributeDefinition[],
  nowMs: number,
): Promise<void> {
  await transaction.runStatement('DELETE FROM attributes WHERE findId = ?', [findId]);
  const attributes = toAttributes(definitions, { templateId: null, findId }, nowMs);
  await upsertEntities(transaction, ATTRIBUTES, attributes);
}
