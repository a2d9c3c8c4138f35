import { useTranslation } from 'react-i18next';
import { useFeedback } from '~/hooks/useFeedback';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import { useSubmit } from '~/hooks/useSubmit';
import { BASIC_TEMPLATE_ID, type Template } from '~/lib/entities';
import { getTemplateName } from '~/lib/templates/templateName';
import { writeTemplateFile } from '~/operations/templateFiles';
import { deleteTemplate, duplicateTemplate } from '~/operations/templates';
import { useServices } from '~/services/context';
import { useTemplateImport } from './useTemplateImport';

export interface TemplateActions {
  defaultTemplateId: string;
  /** Why the last action failed, or null. */
  error: unknown;
  importTemplate(): void;
  setDefaultTemplate(template: Template): void;
  shareTemplate(template: Template): void;
  duplicateTemplate(template: Template): void;
  deleteTemplate(template: Template): void;
}

/** The actions of the template list. One runs at a time. */
export function useTemplateActions(): TemplateActions {
  const { t } = useTranslation();
  const storage = useRecordStorage();
  const { sharing } = useServices();
  const { confirmAction, showToast } = useFeedback();
  const { submitTask, error } = useSubmit();
  const defaultTemplateId = useSetting('defaultTemplateId');
  const updateSettings = useUpdateSettings();
  const importPickedFile = useTemplateImport();

  async function shareFile({ id }: Template): Promise<void> {
    await sharing.shareFile(await writeTemplateFile(storage, id, t), 'application/json');
  }

  async function createDuplicate({ id }: Template): Promise<void> {
    const { name } = await duplicateTemplate(storage.database, id, t);
    showToast({ message: t('templates.duplicated', { name }) });
  }

  async function confirmDeletion({ id, name }: Template): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('templates.deleteTitle', { name }),
      message: t('templates.deleteMessage'),
      confirmLabel: t('templates.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTemplate(storage.database, id);
    if (id === defaultTemplateId) updateSettings({ defaultTemplateId: BASIC_TEMPLATE_ID });
  }

  return {
    defaultTemplateId,
    error,
    importTemplate: () => submitTask(importPickedFile),
    shareTemplate: (template) => submitTask(() => shareFile(template)),
    duplicateTemplate: (template) => submitTask(() => createDuplicate(template)),
    deleteTemplate: (template) => submitTask(() => confirmDeletion(template)),
    setDefaultTemplate(template) {
      updateSettings({ defaultTemplateId: template.id });
      showToast({ message: t('templates.isDefault', { name: getTemplateName(template, t) }) });
    },
  };
}
