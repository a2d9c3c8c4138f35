import { type ReactElement, useState } from 'react';
import { ListRow } from './ListRow';
import { type Option, OptionSheet } from './OptionSheet';
import { Text } from './Text';

interface OptionRowProps<Value> {
  title: string;
  description?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list row that shows the selected option and picks another in a sheet. */
export function OptionRow<Value extends string | number | null>({
  title,
  description,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = (
    <Text variant="label" color="secondary" numberOfLines={2} className="max-w-[45%] text-right">
      {options.find((option) => option.value === value)?.label}
    </Text>
  );
  return (
    <>
      <ListRow
        title={title}
        description={description}
        trailing={valueText}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
