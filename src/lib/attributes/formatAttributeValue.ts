import type { TFunction } from 'i18next';
import type { Language } from '~/i18n/languages';
import type { AttributeValue } from '../entities';
import { formatDecimal } from '../numbers';
import { formatDate } from '../time/formatTime';
import type { AttributeDefinition } from './attributeDefinition';

/** Formats a value so that it can stand without its attribute's label, as in a list row. */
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
