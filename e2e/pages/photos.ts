import type { PreviewApp } from '../../scripts/preview/PreviewApp';

export async function openPhotosTab(app: PreviewApp, excursionName = 'Isarauen North') {
  await app.openExcursion(excursionName);
  await app.openTab('Photos');
}

/** Opens the camera, takes `photoCount` photos and closes it. They may still be resizing. */
export async function takePhotos(app: PreviewApp, photoCount: number) {
  await app.pressButton('Take photo');
  for (let index = 0; index < photoCount; index += 1) await app.pressButton('Shutter');
  await app.pressButton('Done');
}

/** Deletes a stored file without its row, as a restore of Android's own backup does. */
export function deleteStoredFile(app: PreviewApp, relativePath: string) {
  return app.page.evaluate(
    async (path) => (await caches.open('files')).delete(`/files/storage/${path}`),
    relativePath,
  );
}

/** Moves two touch points apart at the centre of the screen. */
export async function pinchOutwards(app: PreviewApp) {
  const session = await app.page.context().newCDPSession(app.page);
  for (let offset = 30; offset <= 150; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [195 - offset, 195 + offset].map((x, id) => ({ x, y: 422, id })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
