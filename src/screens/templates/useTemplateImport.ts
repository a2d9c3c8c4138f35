import { useTranslation } from 'react-i18next';
import { useFeedback } from '~/hooks/useFeedback';
import { useDatabase } from '~/hooks/useRecordStorage';
import { readPickedTemplate } from '~/operations/templateFiles';
import {
  applyTemplateUpdate,
  findTemplateUpdate,
  importTemplate,
  type TemplateUpdate,
} from '~/operations/templateImport';
import { useServices } from '~/services/context';
import type { DialogAction } from '~/stores/dialogStore';

type ImportMode = 'update' | 'add';

/** Returns the function that lets the user pick a template file, and imports it. */
export function useTemplateImport(): () => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { documentPicker, files } = useServices();
  const { showDialog, showToast } = useFeedback();

  function askImportMode(
    { template, conflictingAttribute }: TemplateUpdate,
    fileVersion: number,
  ): Promise<ImportMode | null> {
    const update: DialogAction<ImportMode> = { value: 'update', label: t('templates.update') };
    const add: DialogAction<ImportMode> = {
      value: 'add',
      label: t('templates.keepBoth'),
      variant: 'tinted',
    };
    const versions = { version: template.version, fileVersion };
    return showDialog({
      title: t('templates.updateTitle', { name: template.name }),
      message: conflictingAttribute
        ? t('templates.updateConflict', { ...versions, label: conflictingAttribute.label })
        : t('templates.updateMessage', versions),
      actions: conflictingAttribute ? [add] : [update, add],
    });
  }

  return async () => {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) return;
    const file = await readPickedTemplate(files, pickedDocument.uri);
    const update = await findTemplateUpdate(database, file);
    const mode = update ? await askImportMode(update, file.version) : 'add';
    if (mode === 'update') {
      const { name, version } = await applyTemplateUpdate(database, file, t);
      showToast({ message: t('templates.updated', { name, version }) });
    } else if (mode === 'add') {
      const { name } = await importTemplate(database, file, t);
      showToast({ message: t('templates.imported', { name }) });
    }
  };
}
