import { getResizeTarget } from './photoSize';

it.each([
  { width: 4032, height: 3024, expected: { width: 2048 } },
  { width: 3024, height: 4032, expected: { height: 2048 } },
  { width: 2049, height: 2049, expected: { width: 2048 } },
])('limits only the long edge of $width x $height', ({ width, height, expected }) => {
  expect(getResizeTarget({ width, height })).toEqual(expected);
});

it.each([
  { width: 2048, height: 1536 },
  { width: 480, height: 640 },
])('leaves $width x $height at its size', (size) => {
  expect(getResizeTarget(size)).toBeNull();
});
