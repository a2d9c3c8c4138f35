import fc from 'fast-check';
import { getFraction } from './axis';
import { createTimeAxis, formatTimeTick } from './timeAxis';

function listTickLabels(start: string, end: string) {
  const range = { min: Date.parse(`${start}+02:00`), max: Date.parse(`${end}+02:00`) };
  const axis = createTimeAxis(range, 120, 4);
  return axis.ticks.map((tick) => formatTimeTick(axis, tick, 'en'));
}

it.each([
  ['one instant', '2027-05-02T00:10', '2027-05-02T00:10', ['2 May']],
  ['seconds', '2027-05-02T08:10:05', '2027-05-02T08:10:20', ['08:10', '08:11']],
  ['a morning', '2027-05-02T06:40', '2027-05-02T09:55', ['07:00', '08:00', '09:00']],
  ['a night', '2027-05-01T20:30', '2027-05-02T06:10', ['21:00', '2 May', '03:00', '06:00']],
  ['weeks', '2027-03-21T08:10', '2027-05-02T08:10', ['29 Mar', '12 Apr', '26 Apr']],
  [
    'months',
    '2026-11-15T08:00',
    '2027-03-02T08:00',
    ['Dec 2026', 'Jan 2027', 'Feb 2027', 'Mar 2027'],
  ],
  ['years', '2024-05-11T08:00', '2027-05-09T08:00', ['2025', '2026', '2027']],
  ['decades', '1956-06-01T08:00', '2027-05-09T08:00', ['1960', '1980', '2000', '2020']],
])('has round local ticks for %s', (_, start, end, expectedLabels) => {
  expect(listTickLabels(start, end)).toEqual(expectedLabels);
});

it('encloses any range with at least two ticks whose labels cannot overlap', () => {
  const durationMs = fc
    .integer({ min: 0, max: 4200 })
    .map((power) => Math.ceil(2 ** (power / 100)));
  const property = fc.property(fc.integer({ min: 0, max: 2e12 }), durationMs, (min, duration) => {
    const axis = createTimeAxis({ min, max: min + duration }, 345, 3);
    const [first, second] = axis.ticks.map((tick) => getFraction(axis, tick));
    return axis.min <= min && axis.max >= min + duration && second! - first! >= 0.3;
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
