import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '~/components/ui/Button';
import { QueryView } from '~/components/ui/QueryView';
import { SearchField } from '~/components/ui/SearchField';
import { Text } from '~/components/ui/Text';
import { CheckboxRow } from '~/components/ui/ToggleRow';
import { listAllExcursionRows } from '~/db/exportScope';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import type { ExcursionRow } from '~/lib/formats/exportRows';
import { joinDetails } from '~/lib/text';
import { formatDate } from '~/lib/time/formatTime';

interface ExcursionPickerProps {
  initialIds: string[];
  onConfirm: (excursionIds: string[]) => void;
}

function matchesFilter(
  { name, siteName, observers, date }: ExcursionRow,
  filterText: string,
): boolean {
  const searchedText = joinDetails([name, siteName, observers, date]).toLowerCase();
  return filterText
    .toLowerCase()
    .split(' ')
    .every((word) => searchedText.includes(word));
}

export function ExcursionPicker({ initialIds, onConfirm }: ExcursionPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useQuery(listAllExcursionRows);
  const [filterText, setFilterText] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  const excursions = query.data?.filter((row) => matchesFilter(row, filterText)) ?? [];
  const selectedCount = selectedIds.size;

  function setSelected(rows: ExcursionRow[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    rows.forEach(({ id }) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    setSelectedIds(nextIds);
  }

  const listHeader =
    excursions.length > 0 ? (
      <CheckboxRow
        title={t('export.selectAll')}
        isChecked={excursions.every(({ id }) => selectedIds.has(id))}
        onChange={(isChecked) => setSelected(excursions, isChecked)}
      />
    ) : (
      <Text color="secondary" className="p-6 text-center">
        {t('common.noMatches')}
      </Text>
    );

  return (
    <>
      <View className="px-3 pb-2">
        <SearchField
          value={filterText}
          placeholder={t('export.searchPlaceholder')}
          onChangeText={setFilterText}
        />
      </View>
      <View className="h-[440px] shrink">
        <QueryView query={query}>
          {() => (
            <FlatList
              data={excursions}
              keyboardShouldPersistTaps="handled"
              ListHeaderComponent={listHeader}
              renderItem={({ item: row }) => (
                <CheckboxRow
                  title={row.name}
                  description={joinDetails([
                    formatDate(row.date, language),
                    t('counts.finds', { count: row.findCount }),
                    row.siteName !== row.name && row.siteName,
                    row.observers,
                  ])}
                  isChecked={selectedIds.has(row.id)}
                  onChange={(isChecked) => setSelected([row], isChecked)}
                />
              )}
            />
          )}
        </QueryView>
      </View>
      <Button
        label={
          selectedCount > 0
            ? t('export.confirmSelection', { count: selectedCount })
            : t('common.done')
        }
        isDisabled={selectedCount === 0}
        onPress={() => onConfirm([...selectedIds])}
        className="mx-4 my-3"
      />
    </>
  );
}
