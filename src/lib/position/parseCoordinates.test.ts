import fc from 'fast-check';
import { formatCoordinates } from './formatCoordinates';
import { parseCoordinates } from './parseCoordinates';

it.each([
  ['48.25, 11.5', 48.25, 11.5],
  ['48.25,11.5', 48.25, 11.5],
  ['48,25 11,5', 48.25, 11.5],
  ['48,25, 11,5', 48.25, 11.5],
  ['48,25; -11,5', 48.25, -11.5],
  ['51.48 0', 51.48, 0],
  ['48°15\'0"N 11°30\'0"E', 48.25, 11.5],
  ['48° 15′ s, 11° 30′ w', -48.25, -11.5],
  ['N 48° 15.000 O 011° 30.000', 48.25, 11.5],
  ['11.5 E 48.25 N', 48.25, 11.5],
  ["-0°30' 11°30'", -0.5, 11.5],
  ['48 15 0 11 30 0', 48.25, 11.5],
])('parses %s', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { lat, lon } });
});

it.each([
  '',
  '48.25',
  '48,25',
  "48°15'",
  '48 N 11 N',
  '48°61′N 11°0′E',
  '-48 S 11 E',
  '48.2x 11.5',
  '1 2 3',
])('rejects "%s" as unreadable', (text) => {
  expect(parseCoordinates(text)).toEqual({ error: 'unreadable' });
});

it('rejects a latitude above 90', () => {
  expect(parseCoordinates('90.1, 0')).toEqual({ error: 'latitudeRange' });
});

it('rejects a longitude below -180', () => {
  expect(parseCoordinates('0, -180.1')).toEqual({ error: 'longitudeRange' });
});

it('carries rounded seconds into the minutes', () => {
  expect(formatCoordinates({ lat: 47.999999, lon: -3.5 }, 'dms', 'en')).toBe(
    '48°00′00.0″\u00a0N, 3°30′00.0″\u00a0W',
  );
});

it('parses every displayed format back', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(
      coordinates,
      fc.constantFrom('decimal', 'dms'),
      fc.constantFrom('en', 'de'),
      ({ lat, lon }, coordFormat, language) => {
        expect(parseCoordinates(formatCoordinates({ lat, lon }, coordFormat, language))).toEqual({
          coordinates: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
        });
      },
    ),
    { seed: 1 },
  );
});
