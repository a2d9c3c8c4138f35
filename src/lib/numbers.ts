import type { Language } from '~/i18n/languages';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', de: ',' };
const GROUP_SEPARATORS: Record<Language, string> = { en: ',', de: '.' };
const BYTE_UNITS = ['kB', 'MB', 'GB'];

/** Parses the whole of `text`, with a decimal comma or point. Returns null if it is no number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(/^[−–]/, '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  // Adding 0 turns -0 into 0.
  const value = Number(normalizedText.replace(',', '.')) + 0;
  return Number.isFinite(value) ? value : null;
}

/** Returns the shortest decimal string that parses back to `value`, without an exponent. */
export function toFixedNotation(value: number): string {
  const [mantissa = '', exponentText] = String(Math.abs(value)).split('e');
  if (exponentText === undefined) return String(value);
  const sign = value < 0 ? '-' : '';
  const digits = mantissa.replace('.', '');
  const exponent = Number(exponentText);
  return exponent < 0
    ? `${sign}0.${'0'.repeat(-exponent - 1)}${digits}`
    : `${sign}${digits.padEnd(exponent + 1, '0')}`;
}

/** Formats `value` without group separators, so that `parseDecimal` reads it back. */
export function formatDecimal(value: number, language: Language, maxDecimals?: number): string {
  const roundedValue = maxDecimals === undefined ? value : Number(value.toFixed(maxDecimals));
  return toFixedNotation(roundedValue).replace('.', DECIMAL_SEPARATORS[language]);
}

/** Formats an integer with group separators. */
export function formatCount(count: number, language: Language): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
}

export function formatByteCount(byteCount: number, language: Language): string {
  let size = Math.max(byteCount / 1000, 1);
  let unitIndex = 0;
  while (size >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    size /= 1000;
    unitIndex += 1;
  }
  return `${formatDecimal(size, language, unitIndex === 0 ? 0 : 1)}\u00a0${BYTE_UNITS[unitIndex]}`;
}
