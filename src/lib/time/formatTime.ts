import type { Language } from '~/i18n/languages';
import { type LocalTime, toCalendarDate, toWallClock } from './localTime';

export const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

const DATE_STYLES = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter is a native call on Hermes, too slow to repeat for each list row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(language: Language, style: DateStyle): Intl.DateTimeFormat {
  const cacheKey = `${language}:${style}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(DATE_LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats `calendarDate` (`YYYY-MM-DD`) as the same day in every time zone. */
export function formatDate(
  calendarDate: string,
  language: Language,
  style: DateStyle = 'full',
): string {
  return getFormatter(language, style).format(new Date(`${calendarDate}T00:00:00Z`));
}

/** Returns the 24-hour wall-clock time, such as `06:00`. */
export function formatTime(time: LocalTime): string {
  return toWallClock(time).slice(11);
}

export function formatDateTime(time: LocalTime, language: Language): string {
  return `${formatDate(toCalendarDate(time), language)}, ${formatTime(time)}`;
}
