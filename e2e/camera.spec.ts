import { takePhotos } from './pages/photos';
import {
  createExcursion,
  enterUnverifiedName,
  openFindForm,
  saveFindForm,
} from './pages/recording';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => createExcursion(app));

test('a photo is stored as a JPEG of 2,048 px with its position', async ({ app }) => {
  await app.openTab('Photos');

  await takePhotos(app, 1);

  await expect(app.getByTestId('photo')).toHaveCount(1);
  const { photos } = await app.readRecords();
  expect(photos).toMatchObject([{ findId: null, height: 2048, lat: 48.24731, lon: 11.67102 }]);
  const image = await app.page.evaluate(async (path) => {
    const blob = await (await fetch(`/files/storage/${path}`)).blob();
    const { width, height } = await createImageBitmap(blob);
    return { type: blob.type, width, height };
  }, photos[0]!.fileUri);
  expect(image).toEqual({ type: 'image/jpeg', width: 1536, height: 2048 });
});

test('a find resumes with its fields and both photos after a termination', async ({ app }) => {
  await openFindForm(app);
  await enterUnverifiedName(app, 'Small sedge');
  await app.getTextbox('Notes').fill('Voucher 4');
  await takePhotos(app, 2);
  await expect(app.getByTestId('photo')).toHaveCount(2);

  await app.start();
  await app.pressButton('Resume find');
  await expect(app.getByTestId('photo')).toHaveCount(2);
  await saveFindForm(app);

  const { finds, photos } = await app.readRecords();
  expect(finds).toMatchObject([{ scientificName: 'Small sedge', notes: 'Voucher 4' }]);
  expect(photos).toMatchObject([{ findId: finds[0]!.id }, { findId: finds[0]!.id }]);
});

test('a photo that is still resizing at Save and at a termination joins its find', async ({
  app,
}) => {
  await openFindForm(app);
  await enterUnverifiedName(app, 'Small sedge');
  // The resizer waits for this method's callback, so it hangs until the app restarts.
  await app.page.evaluate(() => void (HTMLCanvasElement.prototype.toBlob = () => undefined));
  await takePhotos(app, 1);
  await expect(app.page.getByRole('img', { name: 'Saving photo' })).toBeVisible();
  await saveFindForm(app);
  await expect.poll(() => app.listFiles()).toEqual([expect.stringContaining('.original.jpg')]);

  await app.start();

  await expect(app.getByTestId('excursion')).toContainText('1 photo');
  const { finds, photos } = await app.readRecords();
  expect(photos).toMatchObject([{ findId: finds[0]!.id }]);
});

test('a photo that fails on a full disk leaves the form intact and can be retried', async ({
  app,
}) => {
  await openFindForm(app);
  await app.getTextbox('Notes').fill('Voucher 4');
  await app.setSimulation({ isDiskFull: true });

  await takePhotos(app, 1);
  await expect(app.page.getByRole('alert')).toContainText(/not saved yet.*storage is full/);
  expect(await app.listFiles()).toEqual([]);
  await app.setSimulation({ isDiskFull: false });
  await app.pressButton('Try again');

  await expect(app.getByTestId('photo')).toHaveCount(1);
  await expect(app.getTextbox('Notes')).toHaveValue('Voucher 4');
  await expect.poll(() => app.listFiles()).toHaveLength(1);
});

test('a denied permission is explained, and the camera starts once it is granted', async ({
  app,
}) => {
  await app.setSimulation({ isCameraAllowed: false });
  await app.openTab('Photos');

  await app.pressButton('Take photo');
  await expect(app.getText('No access to the camera')).toBeVisible();
  await app.pressButton('Open Settings');

  await expect(app.getButton('Shutter')).toBeEnabled();
});

test('flash and zoom keep their settings while the last photo is reviewed', async ({ app }) => {
  await app.openTab('Photos');
  await app.pressButton('Take photo');
  await app.pressButton('Flash: Off');
  await app.pressButton('Zoom in');
  await app.pressButton('Shutter');

  await app.getByTestId('photo').click();
  await expect(app.getText('1 / 1')).toBeVisible();
  await app.pressButton('Close');

  await expect(app.getButton('Shutter')).toBeEnabled();
  await expect(app.getButton('Flash: Auto')).toBeVisible();
  const zoomBar = app.page.getByRole('progressbar', { name: 'Zoom' });
  await expect(zoomBar).toHaveAttribute('aria-valuenow', '25');
});
