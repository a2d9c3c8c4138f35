import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LowStorageNotice } from '~/components/LowStorageNotice';
import { ReferenceInstallNotice } from '~/components/taxa/ReferenceInstallNotice';
import { EmptyState } from '~/components/ui/EmptyState';
import { TitleHeader } from '~/components/ui/Header';
import { IconButton } from '~/components/ui/IconButton';
import { QueryView } from '~/components/ui/QueryView';
import { SearchField } from '~/components/ui/SearchField';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '~/components/ui/Text';
import { TAB_LIST_PROPS } from '~/components/ui/listProps';
import { type ExcursionSummary, listExcursionSummaries } from '~/db/excursions';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { useRowLimit } from '~/hooks/useRowLimit';
import { formatDate } from '~/lib/time/formatTime';
import { DraftNotice } from './DraftNotice';
import { ExcursionCard } from './ExcursionCard';

interface ExcursionListProps {
  excursions: ExcursionSummary[];
  isFiltered: boolean;
  onEndReached: () => void;
}

function getMonth(excursion: ExcursionSummary | undefined): string | undefined {
  return excursion?.date.slice(0, 'YYYY-MM'.length);
}

function ExcursionList({ excursions, isFiltered, onEndReached }: ExcursionListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  if (excursions.length === 0 && isFiltered) {
    return (
      <EmptyState
        icon="search"
        title={t('common.noMatches')}
        message={t('excursions.noMatchesMessage')}
      />
    );
  }
  if (excursions.length === 0) {
    return (
      <EmptyState
        icon="trail-sign-outline"
        title={t('excursions.emptyTitle')}
        message={t('excursions.emptyMessage')}
        action={{
          label: t('excursions.new'),
          icon: 'add',
          onPress: () => navigation.navigate('ExcursionForm', {}),
        }}
      />
    );
  }
  return (
    <FlashList
      {...TAB_LIST_PROPS}
      data={excursions}
      keyExtractor={(excursion) => excursion.id}
      onEndReached={onEndReached}
      renderItem={({ item: excursion, index }) => (
        <>
          {getMonth(excursion) !== getMonth(excursions[index - 1]) && (
            <SectionCaption title={formatDate(excursion.date, language, 'monthYear')} />
          )}
          <ExcursionCard excursion={excursion} />
        </>
      )}
    />
  );
}

export function ExcursionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filterText, setFilterText] = useState<string | null>(null);
  const { rowLimit, raiseRowLimit } = useRowLimit();
  const query = useQuery(listExcursionSummaries, filterText ?? '', rowLimit);
  const isSearching = filterText !== null;

  const actions = (isSearching || Boolean(query.data?.length)) && (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'search'}
        label={t(isSearching ? 'common.closeSearch' : 'common.search')}
        onPress={() => setFilterText(isSearching ? null : '')}
      />
      <IconButton
        icon="add"
        label={t('excursions.new')}
        onPress={() => navigation.navigate('ExcursionForm', {})}
      />
    </>
  );
  return (
    <View className="flex-1">
      <TitleHeader title={t('tabs.excursions')} actions={actions} />
      {isSearching && (
        <View className="border-b border-border bg-surface px-3 py-2">
          <SearchField
            autoFocus
            value={filterText}
            placeholder={t('excursions.searchPlaceholder')}
            onChangeText={setFilterText}
          />
        </View>
      )}
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        <DraftNotice />
        <LowStorageNotice />
        <ReferenceInstallNotice />
      </MaxFontScaleContext>
      <QueryView query={query}>
        {(excursions) => (
          <ExcursionList
            excursions={excursions}
            isFiltered={isSearching}
            onEndReached={() => raiseRowLimit(excursions.length)}
          />
        )}
      </QueryView>
    </View>
  );
}
