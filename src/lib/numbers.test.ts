import fc from 'fast-check';
import {
  formatByteCount,
  formatCount,
  formatDecimal,
  parseDecimal,
  toFixedNotation,
} from './numbers';

it.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' -0,5 ', -0.5],
  ['−3', -3],
  [',5', 0.5],
  ['-0', 0],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', '-', '1,5x', '1.000,5', '1e3', '1 5'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it.each([
  [-0.0000002, '-0.0000002'],
  [1.5e21, '1500000000000000000000'],
])('writes %d without an exponent', (value, expected) => {
  expect(toFixedNotation(value)).toBe(expected);
});

it('parses every formatted number back', () => {
  fc.assert(
    fc.property(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.constantFrom('en', 'de'),
      (value, language) => {
        expect(parseDecimal(formatDecimal(value, language))).toBe(value + 0);
      },
    ),
    { seed: 1 },
  );
});

it('groups the digits of a count in German', () => {
  expect(formatCount(1820711, 'de')).toBe('1.820.711');
});

it('formats megabytes with one decimal', () => {
  expect(formatByteCount(6_840_000, 'en')).toBe('6.8\u00a0MB');
});
