import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isShortCode } from '~/lib/attributes/formatAttributeValue';
import { Chip } from '../ui/Chip';
import { type FieldProps, FormField } from '../ui/FormField';
import type { Option } from '../ui/OptionSheet';

interface ChipFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice with every option in view. */
export function ChipField<Value>({
  options,
  value,
  onSelect,
  ...fieldProps
}: ChipFieldProps<Value>): ReactElement {
  // Without check mark and wide gaps, a scale of seven codes fits on one line.
  const isCompact = options.every(({ label }) => isShortCode(label));
  return (
    <FormField {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        className={`-my-1 flex-row flex-wrap ${isCompact ? 'gap-x-[3px]' : 'gap-x-2'}`}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            numberOfLines={4}
            isSelected={option.value === value}
            icon={option.value === value && !isCompact ? 'checkmark' : undefined}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    </FormField>
  );
}
