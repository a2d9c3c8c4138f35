import type { Locator } from '@playwright/test';
import type { PreviewApp } from '../../scripts/preview/PreviewApp';

const LONG_PRESS_MS = 900;
const PINCH_STEP_PX = 10;

export async function openMap(app: PreviewApp) {
  await app.openTab('Map');
  await app.getByTestId('greyMap').waitFor();
}

export async function openExcursionMap(app: PreviewApp, name = 'Isarauen North') {
  await app.openExcursion(name);
  await openMap(app);
}

export async function getCenterPx(target: Locator) {
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the map `deltaYPx` south of the centre of `target`, and holds. */
export async function longPressMap(app: PreviewApp, target: Locator, deltaYPx = 0) {
  const { x, y } = await getCenterPx(target);
  await app.page.mouse.click(x, y + deltaYPx, { delay: LONG_PRESS_MS });
}

/** Moves two touches, one above the other, from `startDistancePx` to `endDistancePx` apart. */
export async function pinchMap(app: PreviewApp, startDistancePx: number, endDistancePx: number) {
  const { x, y } = await getCenterPx(app.getByTestId('greyMap'));
  const session = await app.page.context().newCDPSession(app.page);
  for (let distancePx = startDistancePx; distancePx <= endDistancePx; distancePx += PINCH_STEP_PX) {
    await session.send('Input.dispatchTouchEvent', {
      type: distancePx === startDistancePx ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({ id, x, y: y + (sign * distancePx) / 2 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
