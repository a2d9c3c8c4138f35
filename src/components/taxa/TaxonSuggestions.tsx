import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { TaxonStorage } from '~/db/taxa/schema';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import { useTaxonSearch } from '~/hooks/useTaxonSearch';
import type { Identification } from '~/lib/entities';
import { createUnverifiedIdentification } from '~/lib/taxa/identification';
import { useStores } from '~/stores/context';
import { Chip } from '../ui/Chip';
import { LoadingState, QueryView } from '../ui/QueryView';
import { DatabaseSelector } from './DatabaseSelector';
import { ReferenceInstallNotice } from './ReferenceInstallNotice';
import { TaxonResultList } from './TaxonResultList';

interface TaxonSuggestionsProps {
  searchText: string;
  onSelect: (identification: Identification) => void;
}

function SearchResults({
  storage,
  searchText,
  onSelect,
}: TaxonSuggestionsProps & { storage: TaxonStorage }): ReactElement {
  const databaseId = useSetting('searchDatabaseId');
  const updateSettings = useUpdateSettings();
  const query = useTaxonSearch(storage, searchText, databaseId);
  return (
    <QueryView query={query}>
      {(response) => (
        <TaxonResultList
          response={response}
          searchText={searchText}
          onSelect={onSelect}
          onSearchAll={databaseId ? () => updateSettings({ searchDatabaseId: null }) : undefined}
        />
      )}
    </QueryView>
  );
}

/** Fills the space above a search field with results, the database selector and free text. */
export function TaxonSuggestions({ searchText, onSelect }: TaxonSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { status, storage } = useStore(useStores().taxa);
  const hasSelectedRef = useRef(false);
  const freeText = createUnverifiedIdentification(searchText);

  useEffect(() => {
    hasSelectedRef.current = false;
  }, [searchText]);

  function selectOnce(identification: Identification): void {
    if (hasSelectedRef.current) return;
    hasSelectedRef.current = true;
    onSelect(identification);
  }

  return (
    <View className="flex-1 bg-surface">
      <View className="flex-1 overflow-hidden">
        <ReferenceInstallNotice />
        {storage ? (
          <SearchResults storage={storage} searchText={searchText} onSelect={selectOnce} />
        ) : (
          status !== 'failed' && <LoadingState />
        )}
      </View>
      <View className="min-h-[53px] flex-row gap-2 border-t border-border px-3 pt-1">
        {storage && <DatabaseSelector storage={storage} />}
        {freeText.enteredName !== '' && (
          <View className="flex-1 items-start">
            <Chip
              variant="warning"
              label={t('search.keepAsTyped', { text: freeText.enteredName })}
              onPress={() => selectOnce(freeText)}
            />
          </View>
        )}
      </View>
    </View>
  );
}
