import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import type { AttributeDefinition } from '~/lib/attributes/attributeDefinition';
import type { AttributeInput } from '~/lib/attributes/attributeValues';
import type { AttributeType } from '~/lib/entities';
import { formatDecimal } from '~/lib/numbers';
import { DateField } from '../DateFields';
import type { FieldProps } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';
import { OptionField } from '../ui/OptionField';
import type { Option } from '../ui/OptionSheet';
import { TextField } from '../ui/TextField';
import { SIGNED_NUMBER_KEYBOARD } from '../ui/TextInput';
import { ChipField } from './ChipField';

const MAX_CHIP_COUNT = 8;

interface ControlProps {
  attribute: AttributeDefinition;
  field: FieldProps;
  input: AttributeInput;
  savedValue: AttributeInput;
  onChange: (input: AttributeInput) => void;
}

function TextControl({ field, input, onChange }: ControlProps): ReactElement {
  return (
    <TextField
      {...field}
      value={String(input ?? '')}
      onChangeText={(text) => onChange(text || undefined)}
    />
  );
}

function NumberControl({ attribute, field, input, onChange }: ControlProps): ReactElement {
  const language = useLanguage();
  return (
    <TextField
      {...field}
      unit={attribute.unit}
      keyboardType={SIGNED_NUMBER_KEYBOARD}
      autoCorrect={false}
      value={typeof input === 'number' ? formatDecimal(input, language) : String(input ?? '')}
      onChangeText={(text) => onChange(text || undefined)}
    />
  );
}

/** A second tap on the selected chip clears the answer. */
function ChipControl({
  field,
  input,
  options,
  onChange,
}: ControlProps & { options: Option<AttributeInput>[] }): ReactElement {
  return (
    <ChipField
      {...field}
      options={options}
      value={input}
      onSelect={(value) => onChange(value === input ? undefined : value)}
    />
  );
}

function BooleanControl(props: ControlProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return <ChipControl {...props} options={options} />;
}

function ChoiceControl(props: ControlProps): ReactElement {
  const { t } = useTranslation();
  const { attribute, field, input, savedValue, onChange } = props;
  // A value stays visible after its option was removed from the template.
  const options = [...new Set([...attribute.options, savedValue, input])]
    .filter((value) => typeof value === 'string')
    .map((value) => ({ value, label: value }));
  if (attribute.options.length <= MAX_CHIP_COUNT)
    return <ChipControl {...props} options={options} />;

  const clearOption = { value: null, label: t('attributes.noValue') };
  return (
    <OptionField<string | null>
      {...field}
      placeholder={t('attributes.chooseOption')}
      options={input === undefined ? options : [clearOption, ...options]}
      value={typeof input === 'string' ? input : null}
      onChange={(value) => onChange(value ?? undefined)}
    />
  );
}

function DateControl({ field, input, onChange }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const accessory = (
    <View className="flex-row">
      {input !== undefined && (
        <IconButton
          variant="plain"
          icon="close-circle-outline"
          color="secondary"
          label={t('attributes.clear', { label: field.label })}
          onPress={() => onChange(undefined)}
        />
      )}
      {field.accessory}
    </View>
  );
  return (
    <DateField
      {...field}
      accessory={accessory}
      placeholder={t('attributes.chooseDate')}
      date={typeof input === 'string' ? input : null}
      onChange={onChange}
    />
  );
}

export const ATTRIBUTE_CONTROLS: Record<AttributeType, ComponentType<ControlProps>> = {
  text: TextControl,
  number: NumberControl,
  integer: NumberControl,
  choice: ChoiceControl,
  boolean: BooleanControl,
  date: DateControl,
};
