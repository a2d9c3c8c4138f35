import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasAttributeValues, listTemplateAttributes } from '~/db/attributes';
import type { SqlReader } from '~/db/connection';
import { listTemplates } from '~/db/templates';
import { useFeedback } from '~/hooks/useFeedback';
import { useForm } from '~/hooks/useForm';
import { useDatabase } from '~/hooks/useRecordStorage';
import {
  type AttributeDefinition,
  isActiveAttribute,
  moveDefinition,
  removeDefinition,
  toDefinition,
  upsertDefinition,
} from '~/lib/attributes/attributeDefinition';
import { describeViolation } from '~/lib/attributes/violations';
import type { Attribute, Template } from '~/lib/entities';
import { listRestorableAttributes } from '~/lib/templates/templateChanges';
import { MAX_ATTRIBUTE_COUNT } from '~/lib/templates/templateDefinition';
import { getTemplateName, validateTemplateName } from '~/lib/templates/templateName';
import {
  createTemplate,
  requireTemplate,
  type TemplateFields,
  updateTemplate,
} from '~/operations/templates';
import { useStores } from '~/stores/context';

export interface TemplateEditorData {
  /** Null for a new template. */
  template: Template | null;
  storedAttributes: Attribute[];
  otherTemplates: Template[];
}

export interface TemplateEditor extends TemplateFields {
  deletedAttributes: AttributeDefinition[];
  nameError: string | undefined;
  saveError: unknown;
  setName(name: string): void;
  addAttribute(): void;
  editAttribute(attribute: AttributeDefinition): void;
  restoreAttribute(attribute: AttributeDefinition): void;
  moveAttribute(fromIndex: number, toIndex: number): void;
  deleteAttribute(attributeId: string): void;
  saveTemplate(): void;
}

export async function loadTemplateEditor(
  reader: SqlReader,
  templateId: string | undefined,
): Promise<TemplateEditorData> {
  return {
    template: templateId ? await requireTemplate(reader, templateId) : null,
    storedAttributes: templateId ? await listTemplateAttributes(reader, templateId) : [],
    otherTemplates: (await listTemplates(reader)).filter(({ id }) => id !== templateId),
  };
}

/** Collects edits in memory, so that saving raises the version once. */
export function useTemplateEditor(
  data: TemplateEditorData,
  onInvalidName: () => void,
): TemplateEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { screenResults } = useStores();
  const { runWithRetry, showToast } = useFeedback();
  const [{ template, storedAttributes, otherTemplates }] = useState(data);
  const { fields, updateFields, isSubmitted, saveError, submitForm } = useForm<TemplateFields>({
    name: template ? getTemplateName(template, t) : '',
    attributes: storedAttributes.filter(isActiveAttribute).map(toDefinition),
  });
  const { attributes } = fields;
  const deletedAttributes = listRestorableAttributes(storedAttributes, attributes);
  const name = fields.name.trim();
  // An unchanged name is not written, so that the built-in template's stays translated.
  const isNameNew = !template || name !== getTemplateName(template, t);
  const nameViolation = isNameNew ? validateTemplateName(name, otherTemplates, t) : undefined;

  function upsertAttribute(attribute: AttributeDefinition): void {
    updateFields({ attributes: upsertDefinition(attributes, attribute) });
  }

  function deleteAttribute(attributeId: string): void {
    updateFields({ attributes: removeDefinition(attributes, attributeId) });
  }

  /** Runs `addDefinition` unless the template has `MAX_ATTRIBUTE_COUNT` attributes. */
  function runIfBelowLimit(addDefinition: () => void): void {
    if (attributes.length < MAX_ATTRIBUTE_COUNT) return addDefinition();
    const message = t('violations.tooManyAttributes', { max: MAX_ATTRIBUTE_COUNT });
    showToast({ message, isError: true });
  }

  async function openEditor(attribute?: AttributeDefinition): Promise<void> {
    const hasValues = attribute ? await hasAttributeValues(database, attribute.id) : false;
    // A second tap can arrive while the query runs.
    if (!navigation.isFocused()) return;
    screenResults.expectResult('AttributeEditor', (result) =>
      result.action === 'save'
        ? upsertAttribute(result.attribute)
        : deleteAttribute(result.attributeId),
    );
    const formKeys = attributes.map(({ key }) => key);
    navigation.navigate('AttributeEditor', { attribute, hasValues, formKeys, deletedAttributes });
  }

  async function saveFields(): Promise<unknown> {
    if (!template) return createTemplate(database, { name, attributes });
    return updateTemplate(database, template.id, isNameNew ? { name, attributes } : { attributes });
  }

  return {
    ...fields,
    deletedAttributes,
    saveError,
    deleteAttribute,
    nameError: isSubmitted && nameViolation ? describeViolation(nameViolation, t) : undefined,
    setName: (text) => updateFields({ name: text }),
    addAttribute: () => runIfBelowLimit(openEditor),
    editAttribute: (attribute) => runWithRetry(() => openEditor(attribute)),
    restoreAttribute: (attribute) => runIfBelowLimit(() => upsertAttribute(attribute)),
    moveAttribute: (fromIndex, toIndex) =>
      updateFields({ attributes: moveDefinition(attributes, fromIndex, toIndex) }),
    saveTemplate() {
      if (nameViolation) onInvalidName();
      submitForm({ isValid: !nameViolation, saveFields, onSaved: () => navigation.goBack() });
    },
  };
}
