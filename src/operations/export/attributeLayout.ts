import { listAttributesById, listTemplateAttributes } from '~/db/attributes';
import type { SqlReader } from '~/db/connection';
import type { PageHandler } from '~/db/exportPages';
import type { Attribute, Find } from '~/lib/entities';
import {
  assignColumnIds,
  type AttributeColumns,
  type AttributesById,
  getColumnId,
  nameColumns,
} from '~/lib/formats/attributeColumns';

export interface AttributeLayout {
  attributesById: AttributesById;
  columns: AttributeColumns;
}

/**
 * Determines the attribute columns in one pass over the finds: first the current attributes of the
 * templates in use, in form order, then every deleted or find-only attribute that has a value.
 */
export async function readAttributeLayout(
  reader: SqlReader,
  readFinds: (onPage: PageHandler<Find>) => Promise<void>,
): Promise<AttributeLayout> {
  const templateIds = new Set<string>();
  const attributesById = new Map<string, Attribute>();
  const formColumns = new Map<string, Attribute>();
  const valueColumns = new Map<string, Attribute>();

  async function addTemplate(templateId: string): Promise<void> {
    templateIds.add(templateId);
    for (const attribute of await listTemplateAttributes(reader, templateId))
      if (attribute.deletedAt === null) formColumns.set(getColumnId(attribute), attribute);
  }

  async function loadAttributes(finds: Find[]): Promise<void> {
    const ids = finds.flatMap((find) => Object.keys(find.values));
    const unknownIds = ids.filter((id) => !attributesById.has(id));
    if (unknownIds.length === 0) return;
    for (const attribute of await listAttributesById(reader, unknownIds))
      attributesById.set(attribute.id, attribute);
  }

  await readFinds(async (finds) => {
    await loadAttributes(finds);
    for (const { templateId, values } of finds) {
      if (!templateIds.has(templateId)) await addTemplate(templateId);
      for (const [columnId, { attribute }] of assignColumnIds(values, attributesById))
        valueColumns.set(columnId, attribute);
    }
  });

  const otherColumns = [...valueColumns].filter(([columnId]) => !formColumns.has(columnId));
  return { attributesById, columns: nameColumns(new Map([...formColumns, ...otherColumns])) };
}
