import { formatDate, formatTime } from './formatTime';
import { getDeviceTime, setWallClock, toIsoString } from './localTime';

// Jest runs in Europe/Berlin.
const CHICAGO_MORNING = {
  timestampMs: Date.parse('2027-01-15T06:00:42-06:00'),
  utcOffsetMinutes: -360,
};

it('shows the time of the zone in which it was recorded', () => {
  expect(formatTime(CHICAGO_MORNING)).toBe('06:00');
});

it('serializes the recorded offset', () => {
  expect(toIsoString(CHICAGO_MORNING)).toBe('2027-01-15T06:00:42-06:00');
});

it('serializes a half-hour offset', () => {
  expect(toIsoString({ timestampMs: 0, utcOffsetMinutes: -210 })).toBe('1969-12-31T20:30:00-03:30');
});

it('keeps the local date shortly after midnight', () => {
  expect(toIsoString(getDeviceTime(Date.parse('2027-06-14T22:30:00Z')))).toBe(
    '2027-06-15T00:30:00+02:00',
  );
});

it('formats a calendar date without shifting it', () => {
  expect(formatDate('2027-05-01', 'en')).toBe('1 May 2027');
});

it('keeps a foreign offset when the time is edited', () => {
  expect(toIsoString(setWallClock(CHICAGO_MORNING, '2027-01-15T07:30'))).toBe(
    '2027-01-15T07:30:00-06:00',
  );
});

it('follows daylight saving when a local time is moved to summer', () => {
  const winterTime = getDeviceTime(Date.parse('2027-01-15T12:00:00Z'));

  expect(toIsoString(setWallClock(winterTime, '2027-07-01T08:00'))).toBe(
    '2027-07-01T08:00:00+02:00',
  );
});

it('keeps the seconds if the picker returns the same minute', () => {
  expect(setWallClock(CHICAGO_MORNING, '2027-01-15T06:00')).toEqual(CHICAGO_MORNING);
});
