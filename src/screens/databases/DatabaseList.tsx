import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { QueryView } from '~/components/ui/QueryView';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Text } from '~/components/ui/Text';
import type { TaxonStorage } from '~/db/taxa/schema';
import { listTaxonDatabases } from '~/db/taxa/taxonDatabases';
import { useDatabaseQuery } from '~/hooks/useQuery';
import { useStores } from '~/stores/context';
import { DatabaseRows } from './DatabaseRows';
import { ImportJobCard } from './ImportJobCard';
import { useDatabaseDeletion } from './useDatabaseDeletion';

export function DatabaseList({ storage }: { storage: TaxonStorage }): ReactElement {
  const { t } = useTranslation();
  const bundled = useDatabaseQuery(storage.reference, listTaxonDatabases);
  const imported = useDatabaseQuery(storage.imported, listTaxonDatabases);
  const deleteDatabase = useDatabaseDeletion(storage.imported);
  const jobStatus = useStore(useStores().importJob, (state) => state.job.status);
  const scrollRef = useRef<ScrollView>(null);

  // The job's card is at the top, and the button that starts a job is always visible.
  useEffect(() => {
    if (jobStatus === 'opening') scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [jobStatus]);

  if (!bundled.data) return <QueryView query={bundled} />;
  if (!imported.data) return <QueryView query={imported} />;
  const isFirstImportRunning = imported.data.length === 0 && jobStatus === 'running';
  return (
    <ScrollView ref={scrollRef}>
      <ImportJobCard />
      {!isFirstImportRunning && <SectionCaption title={t('databases.importedSection')} />}
      <DatabaseRows databases={[...imported.data].reverse()} onDelete={deleteDatabase} />
      {imported.data.length === 0 && !isFirstImportRunning && (
        <ListRow
          leading={<IconTile icon="document-text-outline" tone="secondary" />}
          title={t('databases.emptyTitle')}
          description={t('databases.emptyMessage')}
        />
      )}
      <SectionCaption title={t('databases.bundledSection')} />
      <DatabaseRows databases={bundled.data.filter(({ kind }) => kind !== 'section')} />
      <SectionCaption title={t('databases.groupSection')} />
      <Text variant="metadata" color="secondary" className="px-4 pb-2">
        {t('databases.groupHint')}
      </Text>
      <DatabaseRows databases={bundled.data.filter(({ kind }) => kind === 'section')} />
    </ScrollView>
  );
}
