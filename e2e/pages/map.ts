import type { Locator } from '@playwright/test';
import type { PreviewApp } from '../../scripts/preview/PreviewApp';
import { getCenterPx } from './gestures';

const LONG_PRESS_MS = 900;

export async function openMap(app: PreviewApp) {
  await app.openTab('Map');
  await app.getByTestId('greyMap').waitFor();
}

export async function openExcursionMap(app: PreviewApp, name = 'Isarauen North') {
  await app.openExcursion(name);
  await openMap(app);
}

/** Presses the map `deltaYPx` south of the centre of `target`, and holds. */
export async function longPressMap(app: PreviewApp, target: Locator, deltaYPx = 0) {
  const { x, y } = await getCenterPx(target);
  await app.page.mouse.click(x, y + deltaYPx, { delay: LONG_PRESS_MS });
}
