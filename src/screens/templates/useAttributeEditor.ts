import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '~/hooks/useFeedback';
import { useForm } from '~/hooks/useForm';
import { useLanguage } from '~/hooks/useLanguage';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { AttributeDefinition } from '~/lib/attributes/attributeDefinition';
import {
  type AttributeDraft,
  EMPTY_ATTRIBUTE_DRAFT,
  parseAttributeDraft,
  toAttributeDraft,
} from '~/lib/attributes/attributeDraft';
import { suggestKey } from '~/lib/attributes/attributeKey';
import { describeAttribute } from '~/lib/attributes/describeAttribute';
import type { Violation } from '~/lib/attributes/violations';
import { createId } from '~/lib/ids';
import { addTemplateAttribute } from '~/operations/templates';
import { useStores } from '~/stores/context';

export interface AttributeEditorParams {
  /** Undefined for a new attribute. */
  attribute?: AttributeDefinition;
  /** Makes key, type and unit read-only. */
  hasValues: boolean;
  /** The keys of all attributes in the form, that of `attribute` included. */
  formKeys: string[];
  deletedAttributes: AttributeDefinition[];
  /** Set if the find form opened the editor: the template to which it can add the attribute. */
  findTemplateId?: string;
}

export interface AttributeEditor {
  draft: AttributeDraft;
  violations: Violation[];
  saveError: unknown;
  updateDraft(changes: Partial<AttributeDraft>): void;
  /** A new attribute's key follows its label until the user types another key. */
  setLabel(label: string): void;
  /** Hands the attribute to the screen that opened the editor. */
  submitAttribute(): void;
  /** Stores the attribute in the template with `findTemplateId`. */
  saveToTemplate(): void;
  deleteAttribute(): void;
}

export function useAttributeEditor(
  { attribute: original, formKeys, deletedAttributes, findTemplateId }: AttributeEditorParams,
  onInvalid: (violations: Violation[]) => void,
): AttributeEditor {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const database = useDatabase();
  const { screenResults } = useStores();
  const { confirmAction } = useFeedback();
  const [attributeId] = useState(() => original?.id ?? createId());
  const form = useForm(original ? toAttributeDraft(original, language) : EMPTY_ATTRIBUTE_DRAFT);
  const { fields: draft, updateFields: updateDraft } = form;
  const usedKeys = [...formKeys, ...deletedAttributes.map(({ key }) => key)].filter(
    (key) => key !== original?.key,
  );
  const { attribute, violations } = parseAttributeDraft(attributeId, draft, usedKeys);

  /** Resolves with the deleted attribute that has the new one's key, if the user restores it. */
  async function offerRestore(): Promise<AttributeDefinition | null> {
    const deleted = deletedAttributes.find(({ key }) => key === attribute.key);
    if (original || !deleted) return null;
    const description = describeAttribute(deleted, language, t);
    const isConfirmed = await confirmAction({
      title: t('attributes.restoreTitle', { label: deleted.label }),
      message: t('attributes.restoreMessage', { key: deleted.key, description }),
      confirmLabel: t('attributes.restore'),
      cancelLabel: t('attributes.chooseOtherKey'),
    });
    return isConfirmed ? deleted : null;
  }

  async function saveAttribute(destination: 'caller' | 'template'): Promise<void> {
    const restored = await offerRestore();
    const result = restored ?? attribute;
    const isValid = restored !== null || violations.length === 0;
    // A restored attribute belongs to its template, never to one find.
    const templateId = (destination === 'template' || restored) && findTemplateId;
    if (!isValid) onInvalid(violations);
    form.submitForm({
      isValid,
      async saveFields() {
        if (templateId) await addTemplateAttribute(database, templateId, result);
        else screenResults.submitResult('AttributeEditor', { action: 'save', attribute: result });
      },
      onSaved: () => navigation.goBack(),
    });
  }

  return {
    draft,
    updateDraft,
    submitAttribute: () => saveAttribute('caller'),
    saveToTemplate: () => saveAttribute('template'),
    violations: form.isSubmitted ? violations : [],
    saveError: form.saveError,
    setLabel(label) {
      const isKeySuggested = !original && ['', suggestKey(draft.label)].includes(draft.key);
      updateDraft(isKeySuggested ? { label, key: suggestKey(label) } : { label });
    },
    deleteAttribute() {
      if (!screenResults.submitResult('AttributeEditor', { action: 'delete', attributeId })) return;
      form.allowLeave();
      navigation.goBack();
    },
  };
}
