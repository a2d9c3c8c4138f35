import fc from 'fast-check';
import { normalizeCoordinates, toCoordinates, toWorldPoint } from './projection';

it('projects 0, 0 to the centre of the world', () => {
  expect(toWorldPoint({ lat: 0, lon: 0 })).toEqual({ x: 0.5, y: 0.5 });
});

it('projects the poles to the edges of the world', () => {
  expect(toWorldPoint({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 6);
  expect(toWorldPoint({ lat: -90, lon: 0 }).y).toBeCloseTo(1, 6);
});

it('restores coordinates with six decimal places from their world point', () => {
  const getDegreesArbitrary = (limit: number) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 - 1 }).map((value) => value / 1e6);
  fc.assert(
    fc.property(getDegreesArbitrary(85), getDegreesArbitrary(180), (lat, lon) => {
      expect(normalizeCoordinates(toCoordinates(toWorldPoint({ lat, lon })))).toEqual({ lat, lon });
    }),
    { seed: 1 },
  );
});

it('wraps a longitude beyond the antimeridian', () => {
  expect(normalizeCoordinates({ lat: -16.8, lon: 181.5 })).toEqual({ lat: -16.8, lon: -178.5 });
});
