import { type ReactElement, useState } from 'react';
import { ListRow } from './ListRow';
import { type Option, OptionSheet } from './OptionSheet';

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
  return (
    <>
      <ListRow
        title={title}
        description={description}
        valueText={options.find((option) => option.value === value)?.label}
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
