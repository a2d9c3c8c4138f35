import { buildExcursion, buildFind, buildPhoto, DEFAULT_TIME_MS } from '../dev/records/builders';
import { pinchElement } from './pages/gestures';
import { deleteStoredFile, openPhotosTab } from './pages/photos';
import { expect, test } from './support/fixtures';

const finds = ['Cypripedium calceolus', 'Gonepteryx rhamni', 'Lanius collurio'].map(
  (scientificName) => buildFind({ scientificName }),
);
const photos = finds.map((find, index) =>
  buildPhoto({ findId: find.id, takenAt: DEFAULT_TIME_MS + index * 60_000 }),
);

test.beforeEach(({ app }) => app.insertRecords({ excursions: [buildExcursion()], finds, photos }));

test.describe('acceptance check 10: the slideshow', () => {
  test.beforeEach(async ({ app }) => {
    await app.page.clock.install({ time: DEFAULT_TIME_MS });
    await app.start();
    await openPhotosTab(app);
    await expect(app.getByTestId('photo')).toHaveCount(3);
    await app.page.clock.pauseAt(DEFAULT_TIME_MS + 600_000);
    await app.pressButton('Slideshow');
    await app.getByTestId('caption').waitFor();
  });

  test('advances every 4 s with its caption, until it is paused', async ({ app }) => {
    const { clock } = app.page;
    const caption = app.getByTestId('caption');

    await expect(caption).toHaveText(/Cypripedium calceolus.*15 May 2027, 09:00/);
    await clock.runFor(3_999);
    await expect(app.getText('1 / 3')).toBeVisible();
    await clock.runFor(1);
    await expect(caption).toHaveText(/Gonepteryx rhamni.*15 May 2027, 09:01/);
    await clock.runFor(4_000);
    await expect(caption).toHaveText(/Lanius collurio.*15 May 2027, 09:02/);

    await app.pressButton('Pause slideshow');
    await clock.runFor(5_000);
    await expect(app.getText('3 / 3')).toBeVisible();
    await app.pressButton('Play slideshow');
    await clock.runFor(4_000);
    await expect(app.getText('1 / 3')).toBeVisible();
  });

  test('follows swipes in both directions, and restarts its timer', async ({ app }) => {
    await app.page.clock.runFor(3_000);

    await app.swipeHorizontally(app.getByTestId('photoPager'), -170);
    await expect(app.getByTestId('caption')).toContainText('Gonepteryx rhamni');
    await app.page.clock.runFor(3_000);
    await expect(app.getText('2 / 3')).toBeVisible();
    expect(await app.getByTestId('currentPage').boundingBox()).toMatchObject({ x: 0 });

    await app.swipeHorizontally(app.getByTestId('photoPager'), 170);
    await expect(app.getText('1 / 3')).toBeVisible();
  });
});

test('acceptance check 12: deleting an excursion removes its photo files', async ({ app }) => {
  expect(await app.listFiles()).toHaveLength(3);

  await app.swipeHorizontally(app.getByTestId('excursion'), -170);
  await app.getText(/^Delete$/).click();
  await expect(app.getDialog()).toContainText('3 finds and 3 photos');
  await app.pressDialogButton('Delete excursion');

  await expect(app.getText('No excursions yet')).toBeVisible();
  await expect.poll(() => app.listFiles()).toEqual([]);
  expect(await app.readRecords()).toMatchObject({ excursions: [], finds: [], photos: [] });
});

test('a zoomed photo pans instead of paging', async ({ app }) => {
  const getPageBox = () => app.getByTestId('currentPage').boundingBox();
  await openPhotosTab(app);
  await app.pressButton('Photo, 15 May 2027, 09:01');

  await app.getByTestId('photoPager').dblclick();
  await expect.poll(getPageBox).toMatchObject({ x: -390, width: 1170 });
  await app.swipeHorizontally(app.getByTestId('photoPager'), -170);

  await expect.poll(async () => (await getPageBox())?.x).toBeLessThan(-490);
  await expect(app.getText('2 / 3')).toBeVisible();
});

test('a pinch zooms the photo', async ({ app }) => {
  await openPhotosTab(app);
  await app.pressButton('Photo, 15 May 2027, 09:01');
  const currentPage = app.getByTestId('currentPage');
  await currentPage.waitFor();

  await pinchElement(currentPage, 60, 300);

  await expect.poll(async () => (await currentPage.boundingBox())?.width).toBeGreaterThan(600);
});

test('the viewer deletes photos with their files, and closes after the last', async ({ app }) => {
  await openPhotosTab(app);
  await app.pressButton('Photo, 15 May 2027, 09:01');

  for (const genus of ['Gonepteryx', 'Cypripedium', 'Lanius']) {
    await expect(app.getByTestId('caption')).toContainText(genus);
    await app.pressButton('Delete photo');
    await app.pressDialogButton('Delete photo');
  }

  await expect(app.getText('No photos yet')).toBeVisible();
  await expect.poll(() => app.listFiles()).toEqual([]);
});

test('deleting a find keeps or deletes its photo, as the user answers', async ({ app }) => {
  async function deleteCurrentFind(answer: string) {
    await app.pressButton('Open find');
    await app.pressButton('Delete find');
    await app.pressDialogButton(answer);
  }
  await openPhotosTab(app);
  await app.pressButton('Photo, 15 May 2027, 09:02');

  await deleteCurrentFind('Delete find and photo');
  await expect(app.getByTestId('caption')).toContainText('Gonepteryx');
  await deleteCurrentFind('Delete find, keep photo');

  await expect(app.getByTestId('caption')).toContainText('Excursion photo');
  expect(await app.listFiles()).toHaveLength(2);
});

test('a photo whose file is missing shows a placeholder', async ({ app }) => {
  await deleteStoredFile(app, photos[0]!.fileUri);

  await openPhotosTab(app);

  await expect(app.getButton('Photo, 15 May 2027, 09:00')).toContainText('File missing');
});

test('the grid mounts a bounded number of tiles on the way to its last photo', async ({ app }) => {
  const laterPhotos = Array.from({ length: 150 }, () =>
    buildPhoto({ takenAt: DEFAULT_TIME_MS + 3_600_000 }),
  );
  await app.insertRecords({ photos: laterPhotos });
  await openPhotosTab(app);
  await app.getButton('Take photo').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 5_000);
    await expect(app.getButton('Photo, 15 May 2027, 09:00')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await app.getByTestId('photo').count()).toBeLessThan(60);
});
