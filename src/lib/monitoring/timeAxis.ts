import type { Language } from '~/i18n/languages';
import type { Range } from '../range';
import { formatDate, formatTime } from '../time/formatTime';
import {
  type LocalTime,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toCalendarDate,
} from '../time/localTime';
import { type Axis, getRoundStep, listEnclosingMultiples } from './axis';

type TimeUnit = 'minute' | 'hour' | 'day' | 'month' | 'year';

interface TickInterval {
  unit: TimeUnit;
  unitCount: number;
}

/** The range and the ticks are epoch milliseconds. Ticks are round at `utcOffsetMinutes`. */
export interface TimeAxis extends Axis {
  unit: TimeUnit;
  utcOffsetMinutes: number;
}

const MONTHS_PER_YEAR = 12;
const MS_PER_YEAR = 365.25 * MS_PER_DAY;
const MIN_TICK_COUNT = 2;

/** Ticks are counted from 5 January 1970, so that weekly ticks are Mondays. */
const TICK_ORIGIN_MS = 4 * MS_PER_DAY;

const UNIT_DURATIONS_MS: Record<TimeUnit, number> = {
  minute: MS_PER_MINUTE,
  hour: MS_PER_HOUR,
  day: MS_PER_DAY,
  month: MS_PER_YEAR / MONTHS_PER_YEAR,
  year: MS_PER_YEAR,
};

function listIntervals(unit: TimeUnit, unitCounts: number[]): TickInterval[] {
  return unitCounts.map((unitCount) => ({ unit, unitCount }));
}

const TICK_INTERVALS = [
  ...listIntervals('minute', [1, 2, 5, 10, 15, 30]),
  ...listIntervals('hour', [1, 2, 3, 6, 12]),
  ...listIntervals('day', [1, 2, 4, 7, 14]),
  ...listIntervals('month', [1, 2, 3, 6]),
  ...listIntervals('year', [1]),
];

function selectInterval(minDurationMs: number): TickInterval {
  const interval = TICK_INTERVALS.find(
    ({ unit, unitCount }) => unitCount * UNIT_DURATIONS_MS[unit] >= minDurationMs,
  );
  return interval ?? { unit: 'year', unitCount: getRoundStep(minDurationMs / MS_PER_YEAR) };
}

function getMonthIndex(wallClockMs: number): number {
  const date = new Date(wallClockMs);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

/** The range and the returned ticks are wall-clock times, encoded as UTC timestamps. */
function listEnclosingTicks({ min, max }: Range, { unit, unitCount }: TickInterval): number[] {
  if (unit === 'month' || unit === 'year') {
    return listEnclosingMultiples(
      { min: getMonthIndex(min), max: getMonthIndex(max - 1) + 1 },
      unit === 'year' ? unitCount * MONTHS_PER_YEAR : unitCount,
    ).map((monthIndex) => new Date(0).setUTCFullYear(0, monthIndex));
  }
  return listEnclosingMultiples(
    { min: min - TICK_ORIGIN_MS, max: max - TICK_ORIGIN_MS },
    unitCount * UNIT_DURATIONS_MS[unit],
  ).map((tick) => tick + TICK_ORIGIN_MS);
}

/**
 * Returns an axis over `range` whose ticks are at least `1 / maxIntervalCount` of it apart. It
 * extends to the enclosing ticks only if `range` contains fewer than `MIN_TICK_COUNT`.
 */
export function createTimeAxis(
  range: Range,
  utcOffsetMinutes: number,
  maxIntervalCount: number,
): TimeAxis {
  const { min, max } = range;
  if (min === max) return { min, max, ticks: [min], unit: 'day', utcOffsetMinutes };

  const offsetMs = utcOffsetMinutes * MS_PER_MINUTE;
  const interval = selectInterval((max - min) / maxIntervalCount);
  const wallClockRange = { min: min + offsetMs, max: max + offsetMs };
  const enclosingTicks = listEnclosingTicks(wallClockRange, interval).map(
    (tick) => tick - offsetMs,
  );
  const innerTicks = enclosingTicks.filter((tick) => tick >= min && tick <= max);
  const ticks = innerTicks.length >= MIN_TICK_COUNT ? innerTicks : enclosingTicks;
  return {
    min: Math.min(min, ...ticks),
    max: Math.max(max, ...ticks),
    ticks,
    unit: interval.unit,
    utcOffsetMinutes,
  };
}

/** On an axis of minutes or hours, a tick at midnight names its day. */
export function formatTimeTick(axis: TimeAxis, tick: number, language: Language): string {
  const time: LocalTime = { timestampMs: tick, utcOffsetMinutes: axis.utcOffsetMinutes };
  const date = toCalendarDate(time);
  if (axis.unit === 'year') return date.slice(0, 'YYYY'.length);
  if (axis.unit === 'month') return formatDate(date, language, 'shortMonthYear');
  const isDay = axis.unit === 'day' || formatTime(time) === '00:00';
  return isDay ? formatDate(date, language, 'dayMonth') : formatTime(time);
}
