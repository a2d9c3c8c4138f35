import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordFormActions } from '~/components/RecordForm';
import type { Option } from '~/components/ui/OptionSheet';
import type { SqlReader } from '~/db/connection';
import { type ExcursionSummary, getExcursionSummary } from '~/db/excursions';
import { getSite } from '~/db/sites';
import { listTemplates } from '~/db/templates';
import { useExcursionDeletion } from '~/hooks/useExcursionDeletion';
import { useForm } from '~/hooks/useForm';
import { useDatabase } from '~/hooks/useRecordStorage';
import { useSetting } from '~/hooks/useSettings';
import { BASIC_TEMPLATE_ID, type Site, type Template } from '~/lib/entities';
import { getTemplateName } from '~/lib/templates/templateName';
import { getToday } from '~/lib/time/localTime';
import type { RootNavigation } from '~/navigation/types';
import { createExcursion, type ExcursionFields, updateExcursion } from '~/operations/excursions';

export interface ExcursionFormData {
  /** Null for a new excursion. */
  excursion: ExcursionSummary | null;
  /** The site that a new excursion visits, if the caller names one. */
  site: Site | null;
  templates: Pick<Template, 'id' | 'name'>[];
}

interface ExcursionFormState extends RecordFormActions {
  fields: ExcursionFields;
  templateOptions: Option<string>[];
  isNameMissing: boolean;
  updateFields(changes: Partial<ExcursionFields>): void;
}

export async function loadExcursionForm(
  reader: SqlReader,
  excursionId: string | undefined,
  siteId: string | undefined,
): Promise<ExcursionFormData> {
  const excursion = excursionId ? await getExcursionSummary(reader, excursionId) : null;
  const site = siteId ? await getSite(reader, siteId) : null;
  const templates: ExcursionFormData['templates'] = await listTemplates(reader);
  // An excursion keeps its template after that has been deleted.
  if (excursion && !templates.some(({ id }) => id === excursion.templateId)) {
    templates.push({ id: excursion.templateId, name: excursion.templateName });
  }
  return { excursion, site, templates };
}

function useInitialFields({ excursion, site, templates }: ExcursionFormData): ExcursionFields {
  const defaultObservers = useSetting('defaultObservers');
  const defaultTemplateId = useSetting('defaultTemplateId');
  const hasDefaultTemplate = templates.some(({ id }) => id === defaultTemplateId);
  return {
    name: excursion?.name ?? site?.name ?? '',
    date: excursion?.date ?? getToday(),
    observers: excursion?.observers ?? defaultObservers,
    templateId:
      excursion?.templateId ?? (hasDefaultTemplate ? defaultTemplateId : BASIC_TEMPLATE_ID),
    siteId: excursion?.siteId ?? site?.id ?? null,
    notes: excursion?.notes ?? '',
  };
}

export function useExcursionForm(data: ExcursionFormData): ExcursionFormState {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const database = useDatabase();
  const confirmExcursionDeletion = useExcursionDeletion();
  const [excursion] = useState(data.excursion);
  const { fields, updateFields, isSubmitted, saveError, submitForm, allowLeave } = useForm(
    useInitialFields(data),
  );
  const trimmedFields = { ...fields, name: fields.name.trim(), observers: fields.observers.trim() };
  const hasName = trimmedFields.name !== '';

  async function storeExcursion(): Promise<string> {
    if (!excursion) return createExcursion(database, trimmedFields);
    await updateExcursion(database, excursion.id, trimmedFields);
    return excursion.id;
  }

  function returnHome(): void {
    allowLeave();
    navigation.popToTop();
  }

  return {
    fields,
    updateFields,
    saveError,
    isNameMissing: isSubmitted && !hasName,
    templateOptions: data.templates.map((template) => ({
      value: template.id,
      label: getTemplateName(template, t),
    })),
    saveAndClose: () =>
      submitForm({
        isValid: hasName,
        saveFields: storeExcursion,
        onSaved: (excursionId) =>
          excursion ? navigation.goBack() : navigation.replace('Excursion', { excursionId }),
      }),
    confirmDeletion: excursion && (() => confirmExcursionDeletion(excursion, returnHome)),
  };
}
