import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { TaxonSuggestions } from '~/components/taxa/TaxonSuggestions';
import { useDoubleTapGuard } from '~/components/ui/DoubleTapGuard';
import { SearchField } from '~/components/ui/SearchField';
import { listSpeciesTotals } from '~/db/speciesTotals';
import { useQuery } from '~/hooks/useQuery';
import { useQuickRecording } from '~/hooks/useQuickRecording';
import type { Excursion, Identification } from '~/lib/entities';
import { LockedValues } from './LockedValues';
import { SpeciesChips } from './SpeciesChips';

interface QuickEntryProps {
  excursion: Excursion;
  /** The content above the bar, which search results cover while the user types. */
  children: ReactNode;
}

export function QuickEntry({ excursion, children }: QuickEntryProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const recordFind = useQuickRecording(excursion);
  const blockSecondTap = useDoubleTapGuard();
  const totals = useQuery(listSpeciesTotals, excursion.id).data;
  const isSearching = searchText !== '';

  function recordSearchResult(identification: Identification): void {
    setSearchText('');
    blockSecondTap();
    inputRef.current?.focus();
    recordFind(identification);
  }

  return (
    <View className="flex-1">
      <View className="flex-1">
        <View collapsable={false} aria-hidden={isSearching} className="flex-1">
          <View className="flex-1 overflow-hidden">{children}</View>
          <View className="border-t border-border bg-surface pt-1">
            <LockedValues excursionId={excursion.id} />
            {totals && <SpeciesChips totals={totals} onSelect={recordFind} />}
          </View>
        </View>
        {isSearching && (
          <View className="absolute inset-0 bg-surface">
            <TaxonSuggestions searchText={searchText} onSelect={recordSearchResult} />
          </View>
        )}
      </View>
      <View className="bg-surface px-3 pb-5 pt-1">
        <SearchField
          ref={inputRef}
          value={searchText}
          placeholder={t('quickEntry.placeholder')}
          onChangeText={setSearchText}
        />
      </View>
    </View>
  );
}
