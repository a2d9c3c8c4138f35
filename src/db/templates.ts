import type { Template } from '~/lib/entities';
import type { SqlReader, Transaction } from './connection';
import { getEntity, selectEntities, upsertEntities } from './table';
import { TEMPLATES } from './tables';

export interface TemplateSummary extends Template {
  attributeCount: number;
}

const FROM_VISIBLE_TEMPLATES =
  'FROM templates WHERE deletedAt IS NULL ORDER BY builtIn DESC, name COLLATE NOCASE';

/** Also returns a deleted template, since its finds still refer to it. */
export function getTemplate(reader: SqlReader, id: string): Promise<Template | null> {
  return getEntity(reader, TEMPLATES, id);
}

/** Lists the templates that are not deleted, the built-in one first. */
export function listTemplates(reader: SqlReader): Promise<Template[]> {
  return selectEntities(reader, TEMPLATES, `SELECT * ${FROM_VISIBLE_TEMPLATES}`);
}

export function listTemplateSummaries(reader: SqlReader): Promise<TemplateSummary[]> {
  return selectEntities<Template, { attributeCount: number }>(
    reader,
    TEMPLATES,
    `SELECT *,
       (SELECT count(*) FROM attributes
        WHERE templateId = templates.id AND attributes.deletedAt IS NULL) AS attributeCount
     ${FROM_VISIBLE_TEMPLATES}`,
  );
}

/** Returns true if an excursion, a find or a draft refers to the template. */
export async function isTemplateInUse(reader: SqlReader, id: string): Promise<boolean> {
  const row = await reader.getFirstRow(
    `SELECT 1 FROM excursions WHERE templateId = ?1
     UNION ALL SELECT 1 FROM finds WHERE templateId = ?1
     UNION ALL SELECT 1 FROM findDrafts WHERE stateJson ->> 'templateId' = ?1
     LIMIT 1`,
    [id],
  );
  return row !== null;
}

export function upsertTemplate(transaction: Transaction, template: Template): Promise<void> {
  return upsertEntities(transaction, TEMPLATES, [template]);
}
