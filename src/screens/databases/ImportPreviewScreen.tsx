import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/Button';
import { FormScreen, type FormScrollView } from '~/components/ui/FormScreen';
import { Notice } from '~/components/ui/Notice';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { TextField } from '~/components/ui/TextField';
import type { Database } from '~/db/connection';
import { useLanguage } from '~/hooks/useLanguage';
import { formatByteCount } from '~/lib/numbers';
import { describeImportError } from '~/lib/speciesList/speciesListError';
import { joinDetails } from '~/lib/text';
import { useStores } from '~/stores/context';
import type { ImportRequest } from '~/stores/importJobStore';
import { FormatRows } from './FormatRows';
import { MappingRows } from './MappingRows';
import { RecordPreview } from './RecordPreview';
import { useImportForm } from './useImportForm';

interface ImportFormProps {
  database: Database;
  request: ImportRequest;
}

function ImportForm({ database, request }: ImportFormProps): ReactElement {
  const { t } = useTranslation();
  const fileSize = formatByteCount(request.list.byteCount, useLanguage());
  const form = useImportForm(database, request);
  const { preview, format } = form;
  const scrollRef = useRef<FormScrollView>(null);

  function startImport(): void {
    if (form.nameError || preview.error) scrollRef.current?.scrollTo({ y: 0 });
    form.startImport();
  }

  return (
    <FormScreen
      title={t('databases.import')}
      subtitle={joinDetails([request.fileName, fileSize])}
      scrollRef={scrollRef}
      footer={<Button label={t('speciesImport.start')} onPress={startImport} />}
    >
      {preview.error && <Notice tone="error" message={describeImportError(preview.error, t)} />}
      <TextField
        label={t('speciesImport.name')}
        isRequired
        error={form.nameError}
        value={form.name}
        onChangeText={form.changeName}
      />
      <View className="bg-background">
        <SectionCaption title={t('speciesImport.previewSection')} />
        <RecordPreview records={preview.records} />
        <SectionCaption title={t('speciesImport.columnSection')} />
        <MappingRows
          columns={preview.columns}
          mapping={format.mapping}
          onChange={(mapping) => form.changeFormat({ mapping })}
        />
        <SectionCaption title={t('speciesImport.fileSection')} />
        <FormatRows
          format={format}
          headerCandidates={preview.headerCandidates}
          onChange={form.changeFormat}
        />
      </View>
    </FormScreen>
  );
}

export function ImportPreviewScreen(): ReactElement | null {
  const { importJob, taxa } = useStores();
  const { storage } = taxa.getState();
  // The job moves on while this screen slides out, so the form keeps the one that it opened with.
  const [job] = useState(importJob.getState().job);
  if (!storage || job.status !== 'previewing') return null;
  return <ImportForm database={storage.imported} request={job.request} />;
}
