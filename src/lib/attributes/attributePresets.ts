import type { TFunction } from 'i18next';
import { type AttributeDraft, EMPTY_ATTRIBUTE_DRAFT } from './attributeDraft';

const CHOICE_PRESET_KEYS = ['sex', 'life_stage', 'breeding_code', 'cover', 'layer'] as const;

/** Labels and options are translated; keys are not, so that a team's export columns agree. */
export function listAttributePresets(t: TFunction): AttributeDraft[] {
  const choicePresets = CHOICE_PRESET_KEYS.map((key): AttributeDraft => ({
    ...EMPTY_ATTRIBUTE_DRAFT,
    key,
    type: 'choice',
    label: t(`attributePresets.labels.${key}`),
    options: t(`attributePresets.options.${key}`, { returnObjects: true }).join('\n'),
  }));
  const key = 'voucher_number';
  return [
    ...choicePresets,
    { ...EMPTY_ATTRIBUTE_DRAFT, key, label: t(`attributePresets.labels.${key}`) },
  ];
}
