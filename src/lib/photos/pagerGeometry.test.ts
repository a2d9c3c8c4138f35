import { constrainZoom, getSwipeStep, NO_ZOOM, scaleZoom, wrapIndex } from './pagerGeometry';

const PHOTO = { width: 2048, height: 1536 };
const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 0, y: 0 };

it('wraps an index at both ends', () => {
  expect([-1, 0, 2, 3].map((index) => wrapIndex(index, 3))).toEqual([2, 0, 2, 0]);
});

it.each([
  { gesture: 'a long drag to the left', translationX: -150, velocityX: 0, expected: 1 },
  { gesture: 'a long drag to the right', translationX: 150, velocityX: 0, expected: -1 },
  { gesture: 'a short, slow drag', translationX: -40, velocityX: -50, expected: 0 },
  { gesture: 'a short, fast drag', translationX: -40, velocityX: -900, expected: 1 },
  { gesture: 'a drag that is reversed', translationX: -150, velocityX: 2000, expected: 0 },
])('steps by $expected after $gesture', ({ translationX, velocityX, expected }) => {
  expect(getSwipeStep(translationX, velocityX, VIEWPORT.width)).toBe(expected);
});

it('keeps the focus at its position while scaling', () => {
  expect(scaleZoom(NO_ZOOM, 3, { x: 100, y: -20 })).toEqual({ scale: 3, x: -200, y: 40 });
});

it('limits the scale to the range from 1 to 6', () => {
  expect([0.2, 50].map((factor) => scaleZoom(NO_ZOOM, factor, CENTRE).scale)).toEqual([1, 6]);
});

it('pans only along an axis on which the photo overflows, and only to its edge', () => {
  const zoom = constrainZoom({ scale: 2, x: 999, y: 999 }, PHOTO, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
