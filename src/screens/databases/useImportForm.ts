import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Database } from '~/db/connection';
import { listTaxonDatabases } from '~/db/taxa/taxonDatabases';
import { useForm } from '~/hooks/useForm';
import { useDatabaseQuery } from '~/hooks/useQuery';
import {
  applyFormatChange,
  type FormatChange,
  type ListFormat,
} from '~/lib/speciesList/listFormat';
import { createListPreview, type ListPreview } from '~/lib/speciesList/listPreview';
import { useStores } from '~/stores/context';
import type { ImportRequest } from '~/stores/importJobStore';

interface ImportFormState {
  name: string;
  nameError: string | undefined;
  format: ListFormat;
  preview: ListPreview;
  changeName(name: string): void;
  changeFormat(change: FormatChange): void;
  startImport(): void;
}

/** Discards `request` and its file if the screen closes without starting the import. */
function useDismissOnClose(request: ImportRequest): void {
  const { importJob } = useStores();
  useEffect(
    () => () => {
      const { job, dismissJob } = importJob.getState();
      if (job.status === 'previewing' && job.request === request) void dismissJob();
    },
    [importJob, request],
  );
}

function useNameError(database: Database, name: string): string | undefined {
  const { t } = useTranslation();
  const databases = useDatabaseQuery(database, listTaxonDatabases).data ?? [];
  if (name === '') return t('common.nameRequired');
  const isTaken = databases.some((other) => other.name.toLowerCase() === name.toLowerCase());
  return isTaken ? t('speciesImport.nameTaken') : undefined;
}

export function useImportForm(database: Database, request: ImportRequest): ImportFormState {
  const navigation = useNavigation();
  const { runImport } = useStores().importJob.getState();
  const { list } = request;
  const { fields, updateFields, submitForm } = useForm({
    name: request.databaseName,
    format: list.format,
  });
  const { name, format } = fields;
  const databaseName = name.trim();
  const nameError = useNameError(database, databaseName);
  const preview = useMemo(() => createListPreview(list.sample, format), [list, format]);
  useDismissOnClose(request);

  return {
    name,
    nameError,
    format,
    preview,
    changeName: (text) => updateFields({ name: text }),
    changeFormat: (change) =>
      updateFields({ format: applyFormatChange(list.sample, format, change) }),
    startImport: () =>
      submitForm({
        isValid: !nameError && !preview.error,
        // The import continues in the background, so the form does not wait for it.
        saveFields: async () =>
          void runImport(database, { ...request, databaseName, list: { ...list, format } }),
        onSaved: () => navigation.goBack(),
      }),
  };
}
