import type { Template } from '~/lib/entities';
import type { SqlReader } from './connection';
import { getEntity, selectEntities } from './table';
import { TEMPLATES } from './tables';

/** Also returns a deleted template, since its finds still refer to it. */
export function getTemplate(reader: SqlReader, id: string): Promise<Template | null> {
  return getEntity(reader, TEMPLATES, id);
}

/** Lists the templates that are not deleted, the built-in one first. */
export function listTemplates(reader: SqlReader): Promise<Template[]> {
  return selectEntities(
    reader,
    TEMPLATES,
    'SELECT * FROM templates WHERE deletedAt IS NULL ORDER BY builtIn DESC, name COLLATE NOCASE',
  );
}
