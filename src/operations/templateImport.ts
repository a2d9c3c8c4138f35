import type { TFunction } from 'i18next';
import { listAttributesById, listTemplateAttributes } from '~/db/attributes';
import type { Database, SqlReader, Transaction } from '~/db/connection';
import { getTemplate, listTemplates } from '~/db/templates';
import type { AttributeDefinition } from '~/lib/attributes/attributeDefinition';
import type { Template } from '~/lib/entities';
import { createId } from '~/lib/ids';
import { findUpdatedAttribute } from '~/lib/templates/templateChanges';
import { copyWithNewIds, type TemplateDefinition } from '~/lib/templates/templateDefinition';
import { getUniqueName } from '~/lib/templates/templateName';
import { findConflictingAttribute, storeTemplate } from './templates';

export interface TemplateUpdate {
  template: Template;
  /** An attribute with values whose key, type or unit the file changes. It rules out the update. */
  conflictingAttribute: AttributeDefinition | null;
}

/** Gives each attribute the ID of the one that it updates, or a new ID if its own is taken. */
async function resolveAttributeIds(
  reader: SqlReader,
  file: TemplateDefinition,
): Promise<TemplateDefinition> {
  const storedAttributes = await listTemplateAttributes(reader, file.id);
  const fileIds = file.attributes.map(({ id }) => id);
  const takenIds = new Set((await listAttributesById(reader, fileIds)).map(({ id }) => id));
  const attributes = file.attributes.map((attribute) => ({
    ...attribute,
    id:
      findUpdatedAttribute(storedAttributes, file.attributes, attribute)?.id ??
      (takenIds.has(attribute.id) ? createId() : attribute.id),
  }));
  return { ...file, attributes };
}

async function storeImportedTemplate(
  transaction: Transaction,
  file: TemplateDefinition,
  t: TFunction,
): Promise<Template> {
  const otherTemplates = (await listTemplates(transaction)).filter(({ id }) => id !== file.id);
  const name = getUniqueName(file.name, otherTemplates, t);
  const definition = await resolveAttributeIds(transaction, file);
  return storeTemplate(transaction, { ...definition, name }, 'import');
}

/** Returns null unless `file` is a newer version of a template imported and not edited since. */
export async function findTemplateUpdate(
  reader: SqlReader,
  file: TemplateDefinition,
): Promise<TemplateUpdate | null> {
  const template = await getTemplate(reader, file.id);
  if (!template || template.deletedAt !== null) return null;
  if (template.importedVersion !== template.version || file.version <= template.version)
    return null;
  const definition = await resolveAttributeIds(reader, file);
  return { template, conflictingAttribute: await findConflictingAttribute(reader, definition) };
}

/** Replaces the template that `findTemplateUpdate` returned for `file`. */
export function applyTemplateUpdate(
  database: Database,
  file: TemplateDefinition,
  t: TFunction,
): Promise<Template> {
  return database.write((transaction) => storeImportedTemplate(transaction, file, t));
}

/**
 * Adds `file` as a further template, as a copy with new IDs if its ID exists. The built-in
 * template's ID exists on every phone, so a shared one never replaces the receiver's.
 */
export function importTemplate(
  database: Database,
  file: TemplateDefinition,
  t: TFunction,
): Promise<Template> {
  return database.write(async (transaction) => {
    const isIdTaken = (await getTemplate(transaction, file.id)) !== null;
    return storeImportedTemplate(transaction, isIdTaken ? copyWithNewIds(file) : file, t);
  });
}
