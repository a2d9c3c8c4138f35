import type { TFunction } from 'i18next';
import type { Language } from '~/i18n/languages';
import type { AttributeValue } from '../entities';
import { formatDecimal } from '../numbers';
import { formatDate } from '../time/formatTime';
import type { AttributeDefinition } from './attributeDefinition';

const MAX_CODE_LENGTH = 2;

/** Returns true for an option such as the cover value `+` or `2a`. */
export function isShortCode(option: string): boolean {
  return option.length <= MAX_CODE_LENGTH;
}

/** Formats a number with its unit, and a boolean with its attribute's label. */
export function formatAttributeValue(
  attribute: AttributeDefinition,
  value: AttributeValue,
  language: Language,
  t: TFunction,
): string {
  if (typeof value === 'boolean')
    return `${attribute.label}: ${t(value ? 'common.yes' : 'common.no')}`;
  if (typeof value === 'number')
    return [formatDecimal(value, language), attribute.unit].filter(Boolean).join('\u00a0');
  return attribute.type === 'date' ? formatDate(value, language) : value;
}

/** Formats a value for a list row, with the label if it could be read as a count or a stray sign. */
export function formatStandaloneValue(
  attribute: AttributeDefinition,
  value: AttributeValue,
  language: Language,
  t: TFunction,
): string {
  const text = formatAttributeValue(attribute, value, language, t);
  const needsLabel = typeof value === 'number' ? !attribute.unit : isShortCode(text);
  return needsLabel ? `${attribute.label}: ${text}` : text;
}
