import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Identification } from '~/lib/entities';
import { createUnverifiedIdentification } from '~/lib/taxa/identification';
import { Chip } from '../ui/Chip';

interface TaxonSuggestionsProps {
  searchText: string;
  onSelect: (identification: Identification) => void;
}

// TODO: the results and the database selector are not implemented yet.
/** Fills the space above a search field with results, the database selector and free text. */
export function TaxonSuggestions({ searchText, onSelect }: TaxonSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-start justify-end bg-surface px-3">
      <Chip
        variant="warning"
        label={t('search.keepAsTyped', { text: searchText })}
        onPress={() => onSelect(createUnverifiedIdentification(searchText))}
      />
    </View>
  );
}
