import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { SearchResponse } from '~/db/taxa/searchTaxa';
import type { Identification } from '~/lib/entities';
import { getResultKey, type TaxonResult } from '~/lib/taxa/taxonResults';
import { Chip } from '../ui/Chip';
import { SectionCaption } from '../ui/SectionCaption';
import { Text } from '../ui/Text';
import { TaxonResultRow } from './TaxonResultRow';

interface SearchHintProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces `EmptyState`, whose icon does not fit above the keyboard of a small phone. */
function SearchHint({ title, message, children }: SearchHintProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-1 px-7 py-4">
      <Text role="heading" variant="header" className="text-center">
        {title}
      </Text>
      <Text variant="label" color="secondary" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

interface TaxonResultListProps {
  response: SearchResponse;
  searchText: string;
  onSelect: (identification: Identification) => void;
  /** Undefined if all databases are selected already. */
  onSearchAll?: () => void;
}

export function TaxonResultList({
  response: { kind, results },
  searchText,
  onSelect,
  onSearchAll,
}: TaxonResultListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<TaxonResult>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results]);

  return (
    <FlatList
      ref={listRef}
      data={results}
      keyExtractor={getResultKey}
      keyboardShouldPersistTaps="always"
      windowSize={5}
      contentContainerClassName="grow"
      ListHeaderComponent={
        kind !== 'matches' && results.length > 0 ? (
          <SectionCaption title={t(`search.${kind}`)} />
        ) : null
      }
      ListEmptyComponent={
        kind === 'recent' ? (
          <SearchHint title={t('search.hintTitle')} message={t('search.hintMessage')} />
        ) : (
          <SearchHint title={t('search.noMatchTitle')} message={t('search.noMatchMessage')}>
            {onSearchAll && (
              <Chip
                icon="search"
                numberOfLines={2}
                label={t('search.searchAll')}
                onPress={onSearchAll}
              />
            )}
          </SearchHint>
        )
      }
      renderItem={({ item: result }) => (
        <TaxonResultRow
          result={result}
          searchText={searchText}
          onPress={() => onSelect(result.identification)}
        />
      )}
    />
  );
}
