import type { TFunction } from 'i18next';
import {
  hasAttributeValues,
  listTemplateAttributes,
  replaceTemplateAttributes,
} from '~/db/attributes';
import type { Database, SqlReader, Transaction } from '~/db/connection';
import { deleteEntity } from '~/db/table';
import { TEMPLATES } from '~/db/tables';
import { getTemplate, isTemplateInUse, listTemplates, upsertTemplate } from '~/db/templates';
import {
  type AttributeDefinition,
  isActiveAttribute,
  toDefinition,
  upsertDefinition,
} from '~/lib/attributes/attributeDefinition';
import type { Template } from '~/lib/entities';
import { createId } from '~/lib/ids';
import { listRedefinedAttributes } from '~/lib/templates/templateChanges';
import {
  copyWithNewIds,
  parseTemplateDefinition,
  type TemplateDefinition,
} from '~/lib/templates/templateDefinition';
import { TemplateError } from '~/lib/templates/templateError';
import { getTemplateName, getUniqueName } from '~/lib/templates/templateName';

export type TemplateFields = Pick<TemplateDefinition, 'name' | 'attributes'>;

export async function requireTemplate(reader: SqlReader, id: string): Promise<Template> {
  const template = await getTemplate(reader, id);
  if (!template) throw new Error(`no template has id ${id}`);
  return template;
}

export async function loadTemplateDefinition(
  reader: SqlReader,
  id: string,
): Promise<TemplateDefinition> {
  const { name, version } = await requireTemplate(reader, id);
  const attributes = await listTemplateAttributes(reader, id);
  return { id, name, version, attributes: attributes.filter(isActiveAttribute).map(toDefinition) };
}

/** Returns a stored attribute whose recorded values `definition` would give another meaning. */
export async function findConflictingAttribute(
  reader: SqlReader,
  definition: TemplateDefinition,
): Promise<AttributeDefinition | null> {
  const storedAttributes = await listTemplateAttributes(reader, definition.id);
  for (const attribute of listRedefinedAttributes(storedAttributes, definition.attributes)) {
    if (await hasAttributeValues(reader, attribute.id)) return attribute;
  }
  return null;
}

/** Every change to a template ends here. Throws a `TemplateError` if it breaks a rule. */
export async function storeTemplate(
  transaction: Transaction,
  definition: TemplateDefinition,
  origin: 'edit' | 'import',
): Promise<Template> {
  const { attributes, ...fields } = parseTemplateDefinition(definition);
  const conflict = await findConflictingAttribute(transaction, definition);
  if (conflict) throw new TemplateError({ code: 'attributeInUse', label: conflict.label });

  const nowMs = Date.now();
  const stored = await getTemplate(transaction, fields.id);
  const template: Template = {
    ...(stored ?? { importedVersion: null, builtIn: false, deletedAt: null, createdAt: nowMs }),
    ...fields,
    updatedAt: nowMs,
    // When backups are merged, the author's edits must win over a later import of an older file.
    ...(origin === 'import' && { importedVersion: fields.version, updatedAt: 0 }),
  };
  await upsertTemplate(transaction, template);
  await replaceTemplateAttributes(transaction, template.id, attributes, template.updatedAt);
  return template;
}

export function createTemplate(database: Database, fields: TemplateFields): Promise<Template> {
  return database.write((transaction) =>
    storeTemplate(transaction, { ...fields, id: createId(), version: 1 }, 'edit'),
  );
}

function editTemplate(
  database: Database,
  id: string,
  getChanges: (current: TemplateDefinition) => Partial<TemplateFields>,
): Promise<void> {
  return database.write(async (transaction) => {
    const current = await loadTemplateDefinition(transaction, id);
    const edited = { ...current, ...getChanges(current) };
    if (JSON.stringify(edited) === JSON.stringify(current)) return;
    await storeTemplate(transaction, { ...edited, version: current.version + 1 }, 'edit');
  });
}

/** Raises the version by one, unless `fields` changes nothing. */
export function updateTemplate(
  database: Database,
  id: string,
  fields: Partial<TemplateFields>,
): Promise<void> {
  return editTemplate(database, id, () => fields);
}

/** Appends a new attribute, or restores a deleted one. */
export function addTemplateAttribute(
  database: Database,
  templateId: string,
  attribute: AttributeDefinition,
): Promise<void> {
  return editTemplate(database, templateId, ({ attributes }) => ({
    attributes: upsertDefinition(attributes, attribute),
  }));
}

export function duplicateTemplate(database: Database, id: string, t: TFunction): Promise<Template> {
  return database.write(async (transaction) => {
    const original = await loadTemplateDefinition(transaction, id);
    const name = getUniqueName(getTemplateName(original, t), await listTemplates(transaction), t);
    return storeTemplate(transaction, { ...copyWithNewIds(original), name, version: 1 }, 'edit');
  });
}

/** A template that is in use is only hidden, so that its finds keep their attributes. */
export function deleteTemplate(database: Database, id: string): Promise<void> {
  return database.write(async (transaction) => {
    const template = await requireTemplate(transaction, id);
    if (template.builtIn) throw new Error(`template ${id} is built in and cannot be deleted`);
    if (!(await isTemplateInUse(transaction, id))) return deleteEntity(transaction, TEMPLATES, id);
    const nowMs = Date.now();
    return upsertTemplate(transaction, { ...template, deletedAt: nowMs, updatedAt: nowMs });
  });
}
