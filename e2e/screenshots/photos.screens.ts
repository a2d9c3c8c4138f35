import { buildExcursion, buildFind, buildPhoto, DEFAULT_TIME_MS } from '../../dev/records/builders';
import { SAMPLE_TAXA } from '../../dev/records/sampleTaxa';
import { deleteStoredFile, openPhotosTab, takePhotos } from '../pages/photos';
import { createExcursion, openFindForm } from '../pages/recording';
import { captureDialog, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONG_NAMES = {
  scientificName: 'Gonepteryx rhamni subsp. transiens var. meridionalis f. aurantiaca',
  vernacularEn: 'Southern orange-flushed brimstone of alder buckthorn thickets',
  vernacularDe: 'Südlicher Orangefleckiger Faulbaumgebüsch-Zitronenfalter',
};

test('photo grid and viewer', async ({ app }) => {
  const finds = [SAMPLE_TAXA.ladysSlipper, LONG_NAMES].map((taxon) => buildFind(taxon));
  const photos = Array.from({ length: 17 }, (_, index) =>
    buildPhoto({
      findId: finds[index]?.id ?? null,
      takenAt: DEFAULT_TIME_MS + index * 60_000,
      lat: 48.24731,
      lon: 11.67102,
    }),
  );
  await app.insertRecords({ excursions: [buildExcursion()], finds, photos });
  await deleteStoredFile(app, photos[10]!.fileUri);
  await openPhotosTab(app);
  await app.getText('File missing').waitFor();
  await captureScreen(app, 'photos-filled');

  await app.pressButton('Photo, 15 May 2027, 09:10');
  await captureScreen(app, 'photo-viewer-missing');
  await app.pressButton('Close');
  await app.pressButton('Slideshow');
  await app.pressButton('Pause slideshow');
  await captureScreen(app, 'photo-viewer');
  await captureDialog(app, 'photo-viewer-delete', app.getButton('Delete photo'));
  await app.pressButton('Next photo');
  await app.getByTestId('photoPager').dblclick();
  await captureScreen(app, 'photo-viewer-zoomed-long-name');
  await app.pressButton('Previous photo');
  await app.pressButton('Play slideshow');
  await app.getByTestId('photoPager').click();
  await app.getButton('Close').waitFor({ state: 'hidden' });
  await captureScreen(app, 'photo-slideshow');
  await app.getByTestId('photoPager').click();
  await app.pressButton('Close');

  await app.setSimulation({ databaseReads: 'failing' });
  await app.pressButton('Slideshow');
  await captureScreen(app, 'photo-viewer-error');
});

test('camera', async ({ app }) => {
  await createExcursion(app);
  await app.setSimulation({ databaseReads: 'pending', isCameraAllowed: false });
  await app.openTab('Photos');
  await captureScreen(app, 'photos-loading');
  await app.setSimulation({ databaseReads: 'failing' });
  await captureScreen(app, 'photos-error');
  await app.setSimulation({ databaseReads: 'working' });
  await app.pressButton('Try again');
  await captureScreen(app, 'photos-empty');

  await openFindForm(app);
  await app.pressButton('Take photo');
  await captureScreen(app, 'camera-denied');
  await app.page.context().route('**/pictures/*', (route) => route.abort());
  await app.pressButton('Open Settings');
  await app.getText('The camera did not start').waitFor();
  await captureScreen(app, 'camera-error');
  await app.page.context().unrouteAll();
  await app.pressButton('Try again');
  await app.pressButton('Shutter');
  await app.getByTestId('photo').waitFor();
  await captureScreen(app, 'camera');
  await app.pressButton('Done');
  await captureScreen(app, 'find-photos');

  await app.setSimulation({ isDiskFull: true });
  await takePhotos(app, 1);
  await app.getByTestId('toast').click();
  await app.getButton('Discard').scrollIntoViewIfNeeded();
  await captureScreen(app, 'find-photo-failed');
  await app.pressButton('Take photo');
  await app.pressButton('Flash: Off');
  await captureScreen(app, 'camera-low-storage');
  await app.pressButton('Done');
  await app.setSimulation({ isDiskFull: false });
  await app.pressButton('Close');
  await app.pressDialogButton(/^Discard, keep/);
  await captureScreen(app, 'photos-failed');
  await captureDialog(app, 'photos-discard', app.getButton('Discard'));
});
