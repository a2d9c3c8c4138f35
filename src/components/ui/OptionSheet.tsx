import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [filterText, setFilterText] = useState('');
  const lowerFilterText = filterText.trim().toLowerCase();
  const visibleOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(lowerFilterText),
  );
  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <View className="px-3 pb-2">
          <SearchField
            value={filterText}
            placeholder={t('common.search')}
            onChangeText={setFilterText}
          />
        </View>
      )}
      <FlatList
        data={visibleOptions}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={
          <Text color="secondary" className="p-6 text-center">
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.value === selectedValue}
            title={option.label}
            description={option.description}
            trailing={option.value === selectedValue && <Icon name="checkmark" color="accent" />}
            onPress={() => onSelect(option.value)}
          />
        )}
      />
    </>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

/** A single-choice picker that closes on selection. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  title,
  onClose,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    onClose();
    onSelect(value);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList onSelect={selectOption} {...listProps} />
    </Sheet>
  );
}
