import fc from 'fast-check';
import { getRange } from '../range';
import { createValueAxis, getFraction } from './axis';

describe('createValueAxis', () => {
  it.each([
    ['integers', 37, 62, [30, 40, 50, 60, 70]],
    ['decimals', 0.1, 0.45, [0.1, 0.2, 0.3, 0.4, 0.5]],
    ['negative values', -12, -3, [-15, -10, -5, 0]],
    ['values on both sides of zero', -4.5, 3, [-6, -4, -2, 0, 2, 4]],
    ['equal values', 7, 7, [6, 6.5, 7, 7.5, 8]],
    ['only zeros', 0, 0, [-1, -0.5, 0, 0.5, 1]],
  ])('has round ticks for %s', (_, min, max, expectedTicks) => {
    expect(createValueAxis({ min, max }).ticks).toEqual(expectedTicks);
  });

  it('encloses any two values with 2 to 7 ticks', () => {
    const decimal = fc
      .tuple(fc.integer(), fc.integer({ min: -6, max: 3 }))
      .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
    const property = fc.property(decimal, decimal, (first, second) => {
      const range = getRange([first, second]);
      const { min, max, ticks } = createValueAxis(range);
      return min <= range.min && max >= range.max && ticks.length >= 2 && ticks.length <= 7;
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

it('centres the value of a range without extent', () => {
  expect(getFraction({ min: 3, max: 3 }, 3)).toBe(0.5);
});
