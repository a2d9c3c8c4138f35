import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '~/hooks/useLanguage';
import type { AttributeDefinition } from '~/lib/attributes/attributeDefinition';
import {
  type AttributeInput,
  validateInput,
  type ValueContext,
} from '~/lib/attributes/attributeValues';
import { describeRange, describeValueViolation } from '~/lib/attributes/describeAttribute';
import { joinDetails } from '~/lib/text';
import { ScrollTarget } from './ScrollTarget';
import { ATTRIBUTE_CONTROLS } from './attributeControls';
import type { RegisterField } from './useFieldScroll';

export interface AttributeFieldProps {
  attribute: AttributeDefinition;
  input: AttributeInput;
  context: ValueContext;
  /** Errors are shown only after the first attempt to save. */
  isValidated: boolean;
  /** Follows the range below the control. */
  note?: string;
  accessory?: ReactNode;
  registerField: RegisterField;
  onChange: (attributeId: string, input: AttributeInput) => void;
}

/** Draws the control that fits an attribute's type, with its unit, range and error. */
export function AttributeField({
  attribute,
  input,
  context,
  isValidated,
  note,
  accessory,
  registerField,
  onChange,
}: AttributeFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const Control = ATTRIBUTE_CONTROLS[attribute.type];
  const violation = isValidated && validateInput(attribute, input, context);
  const field = {
    label: attribute.label,
    isRequired: attribute.required && !context.isAbsence,
    hint: joinDetails([describeRange(attribute, 'range', language, t), note]),
    error: violation ? describeValueViolation(attribute, violation, language, t) : undefined,
    accessory,
  };
  return (
    <ScrollTarget fieldId={attribute.id} registerField={registerField}>
      <Control
        attribute={attribute}
        field={field}
        input={input}
        savedValue={context.savedValues?.[attribute.id]}
        onChange={(nextInput) => onChange(attribute.id, nextInput)}
      />
    </ScrollTarget>
  );
}
