import { type ReactElement, useState } from 'react';
import type { FieldProps } from './FormField';
import { type Option, OptionSheet } from './OptionSheet';
import { SelectField } from './SelectField';

interface OptionFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** A form field that picks one of `options` in a sheet. */
export function OptionField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
