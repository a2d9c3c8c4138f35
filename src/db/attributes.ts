import type { Attribute } from '~/lib/entities';
import type { SqlReader } from './connection';
import { selectEntities } from './table';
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
