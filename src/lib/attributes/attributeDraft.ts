import type { Language } from '~/i18n/languages';
import type { AttributeType } from '../entities';
import { formatDecimal } from '../numbers';
import { type AttributeDefinition, toDefinition } from './attributeDefinition';
import { attributeSchema } from './attributeSchemas';
import { parseNumberInput } from './attributeValues';
import { listViolations, type Violation } from './violations';

/** The state of the attribute editor: a definition as typed. */
export interface AttributeDraft {
  label: string;
  key: string;
  type: AttributeType;
  required: boolean;
  /** One option per line. */
  options: string;
  unit: string;
  min: string;
  max: string;
}

export const EMPTY_ATTRIBUTE_DRAFT: AttributeDraft = {
  label: '',
  key: '',
  type: 'text',
  required: false,
  options: '',
  unit: '',
  min: '',
  max: '',
};

export function toAttributeDraft(
  { label, key, type, required, options, unit, min, max }: AttributeDefinition,
  language: Language,
): AttributeDraft {
  return {
    label,
    key,
    type,
    required,
    options: options.join('\n'),
    unit: unit ?? '',
    min: min === null ? '' : formatDecimal(min, language),
    max: max === null ? '' : formatDecimal(max, language),
  };
}

/** Converts `draft`. The returned `attribute` is usable only if `violations` is empty. */
export function parseAttributeDraft(
  id: string,
  draft: AttributeDraft,
  usedKeys: readonly string[],
): { attribute: AttributeDefinition; violations: Violation[] } {
  const attribute = toDefinition({
    ...draft,
    id,
    label: draft.label.trim(),
    key: draft.key.trim(),
    options: draft.options
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
    unit: draft.unit.trim(),
    min: parseNumberInput(draft.min, draft.type) ?? null,
    max: parseNumberInput(draft.max, draft.type) ?? null,
  });
  const options = { abortEarly: false, context: { usedKeys } };
  return { attribute, violations: listViolations(attributeSchema, attribute, options) };
}
