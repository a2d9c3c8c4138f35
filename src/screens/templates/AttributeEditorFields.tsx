import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipField } from '~/components/attributes/ChipField';
import { ScrollTarget } from '~/components/attributes/ScrollTarget';
import type { RegisterField } from '~/components/attributes/useFieldScroll';
import { FormField } from '~/components/ui/FormField';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { TextField, type TextFieldProps } from '~/components/ui/TextField';
import { SIGNED_NUMBER_KEYBOARD } from '~/components/ui/TextInput';
import { SwitchRow } from '~/components/ui/ToggleRow';
import { isNumericType } from '~/lib/attributes/attributeDefinition';
import { describeViolation } from '~/lib/attributes/violations';
import { ATTRIBUTE_TYPES } from '~/lib/entities';
import type { AttributeEditor } from './useAttributeEditor';

/** In the order in which the editor shows them. */
export const TEXT_FIELD_NAMES = ['label', 'options', 'unit', 'min', 'max', 'key'] as const;

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;
const BOUND_INPUT = { keyboardType: SIGNED_NUMBER_KEYBOARD, autoCorrect: false } as const;

function ReadOnlyField({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <FormField label={label}>
      <View className="flex-row items-center gap-2">
        <Icon name="lock-closed" size={16} />
        <Text className="flex-1">{text || '–'}</Text>
      </View>
    </FormField>
  );
}

interface AttributeEditorFieldsProps {
  editor: AttributeEditor;
  hasValues: boolean;
  registerField: RegisterField;
}

export function AttributeEditorFields({
  editor,
  hasValues,
  registerField,
}: AttributeEditorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = editor;

  function renderTextField(
    name: (typeof TEXT_FIELD_NAMES)[number],
    fieldProps: Partial<TextFieldProps>,
  ): ReactElement {
    const label = t(`attributes.fields.${name}`);
    if (fieldProps.readOnly) return <ReadOnlyField label={label} text={draft[name]} />;
    const violation = editor.violations.find(({ path }) => path === name);
    return (
      <ScrollTarget fieldId={name} registerField={registerField}>
        <TextField
          label={label}
          error={violation && describeViolation(violation, t)}
          value={draft[name]}
          onChangeText={(text) => updateDraft({ [name]: text })}
          {...fieldProps}
        />
      </ScrollTarget>
    );
  }

  return (
    <>
      {renderTextField('label', {
        isRequired: true,
        placeholder: t('attributes.labelPlaceholder'),
        onChangeText: editor.setLabel,
      })}
      {hasValues ? (
        <ReadOnlyField
          label={t('attributes.fields.type')}
          text={t(`attributes.types.${draft.type}`)}
        />
      ) : (
        <ChipField
          label={t('attributes.fields.type')}
          options={ATTRIBUTE_TYPES.map((value) => ({
            value,
            label: t(`attributes.types.${value}`),
          }))}
          value={draft.type}
          onSelect={(type) => updateDraft({ type })}
        />
      )}
      {draft.type === 'choice' &&
        renderTextField('options', {
          ...VERBATIM_INPUT,
          isRequired: true,
          multiline: true,
          hint: t('attributes.optionsHint'),
        })}
      {isNumericType(draft.type) && (
        <>
          {renderTextField('unit', {
            ...VERBATIM_INPUT,
            readOnly: hasValues,
            placeholder: t('attributes.unitPlaceholder'),
          })}
          {renderTextField('min', BOUND_INPUT)}
          {renderTextField('max', BOUND_INPUT)}
        </>
      )}
      {renderTextField('key', {
        ...VERBATIM_INPUT,
        isRequired: true,
        readOnly: hasValues,
        hint: t('attributes.keyHint'),
      })}
      <SwitchRow
        title={t('attributes.required')}
        description={t('attributes.requiredHint')}
        isChecked={draft.required}
        onChange={(required) => updateDraft({ required })}
      />
    </>
  );
}
