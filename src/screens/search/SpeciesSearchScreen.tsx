import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TaxonSuggestions } from '~/components/taxa/TaxonSuggestions';
import { AboveKeyboard } from '~/components/ui/AboveKeyboard';
import { Screen } from '~/components/ui/Screen';
import { SearchField } from '~/components/ui/SearchField';
import type { Identification } from '~/lib/entities';
import type { RootScreenProps } from '~/navigation/types';
import { useStores } from '~/stores/context';

export function SpeciesSearchScreen({
  navigation,
  route,
}: RootScreenProps<'SpeciesSearch'>): ReactElement {
  const { t } = useTranslation();
  const { screenResults } = useStores();
  const [searchText, setSearchText] = useState(route.params.initialQuery);

  function selectTaxon(identification: Identification): void {
    if (screenResults.submitResult('SpeciesSearch', identification)) navigation.goBack();
  }

  return (
    <Screen title={t('search.title')} dismissal="close">
      <AboveKeyboard>
        <TaxonSuggestions searchText={searchText} onSelect={selectTaxon} />
        <View className="bg-surface px-3 pb-2 pt-1">
          <SearchField
            autoFocus
            value={searchText}
            placeholder={t('search.placeholder')}
            onChangeText={setSearchText}
          />
        </View>
      </AboveKeyboard>
    </Screen>
  );
}
