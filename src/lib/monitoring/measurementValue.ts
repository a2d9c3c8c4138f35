import type { Language } from '~/i18n/languages';
import { formatDecimal, parseDecimal, toFixedNotation } from '../numbers';
import type { Range } from '../range';
import { formatDate } from '../time/formatTime';
import { type LocalTime, toCalendarDate } from '../time/localTime';
import type { Sample } from './chartGeometry';

/** A double stores every decimal number of this many digits without changing it. */
export const MAX_DIGIT_COUNT = 15;

interface ParsedValue {
  /** NaN if `error` is set. */
  value: number;
  error: 'required' | 'invalid' | 'tooLong' | null;
}

export interface SeriesStatistics extends Range {
  valueCount: number;
  mean: number;
}

export function parseMeasurementValue(text: string): ParsedValue {
  if (text.trim() === '') return { value: NaN, error: 'required' };
  const value = parseDecimal(text);
  if (value === null) return { value: NaN, error: 'invalid' };
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount > MAX_DIGIT_COUNT ? { value: NaN, error: 'tooLong' } : { value, error: null };
}

export function getSampleTime({ at, utcOffsetMinutes }: Sample): LocalTime {
  return { timestampMs: at, utcOffsetMinutes };
}

export function formatSampleDate(sample: Sample, language: Language): string {
  return formatDate(toCalendarDate(getSampleTime(sample)), language);
}

export function formatQuantity(value: number, unit: string, language: Language): string {
  return `${formatDecimal(value, language)} ${unit}`.trim();
}

/** Rounds `mean` to one decimal more than the most precise of `samples` has. */
export function formatMean(mean: number, samples: readonly Sample[], language: Language): string {
  const decimalCounts = samples.map(
    ({ value }) => toFixedNotation(value).split('.')[1]?.length ?? 0,
  );
  return formatDecimal(mean, language, Math.min(Math.max(...decimalCounts) + 1, MAX_DIGIT_COUNT));
}
