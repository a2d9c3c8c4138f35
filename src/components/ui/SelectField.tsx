import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { type FieldProps, FormField } from './FormField';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  valueText,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  return (
    <FormField {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        className={`min-h-12 flex-row items-center gap-2 rounded-[10px] border px-3 py-2 active:bg-inset ${fieldProps.error ? 'border-error' : 'border-outline'}`}
      >
        <Text color={valueText === null ? 'secondary' : 'foreground'} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={20} />
      </Pressable>
    </FormField>
  );
}
