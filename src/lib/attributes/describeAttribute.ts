import type { TFunction } from 'i18next';
import type { Language } from '~/i18n/languages';
import { formatDecimal } from '../numbers';
import { joinDetails } from '../text';
import type { AttributeDefinition } from './attributeDefinition';
import { formatAttributeValue } from './formatAttributeValue';
import { describeViolation, type Violation } from './violations';

/** Returns undefined if `attribute` has no bound. */
export function describeRange(
  attribute: AttributeDefinition,
  wording: 'range' | 'rangeError',
  language: Language,
  t: TFunction,
): string | undefined {
  const { min, max } = attribute;
  const formatBound = (bound: number): string =>
    formatAttributeValue(attribute, bound, language, t);
  if (min !== null && max !== null) {
    const bounds = { min: formatDecimal(min, language), max: formatBound(max) };
    return t(`attributes.${wording}.between`, bounds);
  }
  if (min !== null) return t(`attributes.${wording}.min`, { min: formatBound(min) });
  if (max !== null) return t(`attributes.${wording}.max`, { max: formatBound(max) });
  return undefined;
}

export function describeValueViolation(
  attribute: AttributeDefinition,
  violation: Violation,
  language: Language,
  t: TFunction,
): string {
  const rangeError =
    violation.code === 'outOfRange' && describeRange(attribute, 'rangeError', language, t);
  return rangeError || describeViolation(violation, t);
}

/** Summarizes a definition, as in `Number · 0 to 50 m · Required`. */
export function describeAttribute(
  attribute: AttributeDefinition,
  language: Language,
  t: TFunction,
): string {
  return joinDetails([
    t(`attributes.types.${attribute.type}`),
    attribute.type === 'choice' && t('attributes.optionCount', { count: attribute.options.length }),
    describeRange(attribute, 'range', language, t) ?? attribute.unit,
    attribute.required && t('attributes.required'),
  ]);
}
