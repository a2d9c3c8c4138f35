export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** An instant with the UTC offset at which it was recorded. */
export interface LocalTime {
  timestampMs: number;
  utcOffsetMinutes: number;
}

/** Pairs `timestampMs` with the offset of the phone's time zone at that instant. */
export function getDeviceTime(timestampMs: number = Date.now()): LocalTime {
  return { timestampMs, utcOffsetMinutes: 0 - new Date(timestampMs).getTimezoneOffset() };
}

/** Returns a date whose UTC fields are the wall-clock fields of `time`. */
function toWallClockDate(time: LocalTime): Date {
  return new Date(time.timestampMs + time.utcOffsetMinutes * MS_PER_MINUTE);
}

/** Returns `YYYY-MM-DD`. */
export function toCalendarDate(time: LocalTime): string {
  return toWallClockDate(time).toISOString().slice(0, 10);
}

export function getToday(): string {
  return toCalendarDate(getDeviceTime());
}

/** Returns `YYYY-MM-DDTHH:mm`. */
export function toWallClock(time: LocalTime): string {
  return toWallClockDate(time).toISOString().slice(0, 16);
}

/**
 * Moves `time` to `wallClock` (`YYYY-MM-DDTHH:mm`). A time recorded in the phone's current zone
 * follows that zone's daylight saving; a time recorded elsewhere keeps its offset.
 */
export function setWallClock(time: LocalTime, wallClock: string): LocalTime {
  if (wallClock === toWallClock(time)) return time;
  const { utcOffsetMinutes } = time;
  if (getDeviceTime(time.timestampMs).utcOffsetMinutes === utcOffsetMinutes) {
    return getDeviceTime(new Date(`${wallClock}:00`).getTime());
  }
  const timestampMs = Date.parse(`${wallClock}:00Z`) - utcOffsetMinutes * MS_PER_MINUTE;
  return { timestampMs, utcOffsetMinutes };
}

/** Returns ISO 8601 with the recorded offset, such as `2027-06-15T00:30:00+02:00`. */
export function toIsoString(time: LocalTime): string {
  const sign = time.utcOffsetMinutes < 0 ? '-' : '+';
  const offset = new Date(Math.abs(time.utcOffsetMinutes) * MS_PER_MINUTE).toISOString();
  return `${toWallClockDate(time).toISOString().slice(0, 19)}${sign}${offset.slice(11, 16)}`;
}
