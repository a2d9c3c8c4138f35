import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type FieldProps, FormField } from './FormField';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onLayout'> {
  unit?: string | null;
}

export function TextField({
  label,
  isRequired,
  error,
  hint,
  accessory,
  onLayout,
  unit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-outline';
  return (
    <FormField
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      accessory={accessory}
      onLayout={onLayout}
    >
      <View
        className={`flex-row items-center rounded-[10px] border ${error ? 'border-error' : validBorderClass}`}
      >
        <TextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3 py-2.5 ${inputProps.multiline ? 'min-h-24' : 'min-h-12'}`}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? (
          <Text variant="label" color="secondary" numberOfLines={1} className="max-w-[40%] pr-3">
            {unit}
          </Text>
        ) : null}
      </View>
    </FormField>
  );
}
