import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TaxonStorage } from '~/db/taxa/schema';
import { listTaxonDatabases } from '~/db/taxa/taxonDatabases';
import { useDatabaseQuery } from '~/hooks/useQuery';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import { getDatabaseName, REGIONAL_DATABASE_IDS } from '~/lib/taxa/checklist';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

/** Shows and changes the remembered database that the search is limited to. */
export function DatabaseSelector({ storage }: { storage: TaxonStorage }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const databaseId = useSetting('searchDatabaseId');
  const updateSettings = useUpdateSettings();
  const importedDatabases = useDatabaseQuery(storage.imported, listTaxonDatabases).data;
  const bundledDatabases = useDatabaseQuery(storage.reference, listTaxonDatabases).data;
  const databases = importedDatabases &&
    bundledDatabases && [...importedDatabases, ...bundledDatabases];
  const selectedDatabase = databases?.find(({ id }) => id === databaseId);
  const isSelectionDeleted = databases !== undefined && databaseId !== null && !selectedDatabase;

  const clearSelection = useEffectEvent(() => updateSettings({ searchDatabaseId: null }));

  useEffect(() => {
    if (isSelectionDeleted) clearSelection();
  }, [isSelectionDeleted]);

  if (!databases) return null;
  const name = selectedDatabase ? getDatabaseName(selectedDatabase, t) : t('search.allDatabases');
  const shortNameId =
    databaseId === null ? 'all' : REGIONAL_DATABASE_IDS.find((id) => id === databaseId);
  return (
    <View className="max-w-[52%]">
      <Chip
        icon="library-outline"
        trailingIcon="chevron-down"
        label={shortNameId ? t(`search.shortNames.${shortNameId}`) : name}
        accessibilityLabel={t('search.databaseLabel', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('search.database')}
          options={[
            { value: null, label: t('search.allDatabases') },
            ...databases.map((database) => ({
              value: database.id,
              label: getDatabaseName(database, t),
              description: t('search.nameCount', { count: database.recordCount }),
            })),
          ]}
          selectedValue={databaseId}
          onSelect={(searchDatabaseId) => updateSettings({ searchDatabaseId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
