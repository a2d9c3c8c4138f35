import { buildMeasurement } from '../../../dev/records/builders';
import { formatMean, formatSampleDate, parseMeasurementValue } from './measurementValue';

describe('parseMeasurementValue', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['-0,5', -0.5],
    ['0', 0],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseMeasurementValue(text)).toEqual({ value, error: null });
  });

  it.each([
    [' ', 'required'],
    ['1,5x', 'invalid'],
    ['9007199254740993', 'tooLong'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseMeasurementValue(text).error).toBe(error);
  });
});

it.each([
  [50.2857, 41, '50,3'],
  [0.012333, 0.012, '0,0123'],
])('rounds the mean %d to one decimal more than the value %d', (mean, value, expectedText) => {
  expect(formatMean(mean, [buildMeasurement({ value })], 'de')).toBe(expectedText);
});

it('dates a value in the time zone in which it was measured', () => {
  const at = Date.parse('2027-05-01T23:00:00-06:00');

  expect(formatSampleDate({ at, utcOffsetMinutes: -360, value: 1 }, 'en')).toBe('1 May 2027');
});
