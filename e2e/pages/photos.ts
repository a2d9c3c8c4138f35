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
