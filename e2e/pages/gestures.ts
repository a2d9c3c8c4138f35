import type { Locator } from '@playwright/test';

const PINCH_STEP_PX = 10;

export async function getCenterPx(target: Locator) {
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves two touches, above and below the centre of `target`, apart to `endDistancePx`. */
export async function pinchElement(
  target: Locator,
  startDistancePx: number,
  endDistancePx: number,
) {
  const { x, y } = await getCenterPx(target);
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  for (let distancePx = startDistancePx; distancePx <= endDistancePx; distancePx += PINCH_STEP_PX) {
    await session.send('Input.dispatchTouchEvent', {
      type: distancePx === startDistancePx ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({ id, x, y: y + (sign * distancePx) / 2 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
