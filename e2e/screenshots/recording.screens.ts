import { buildSampleRecords } from '../../dev/records/sampleRecords';
import { openFindForm } from '../pages/recording';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('recording', async ({ app }) => {
  await captureScreen(app, 'excursions-empty');
  await app.insertRecords(buildSampleRecords());
  await app.openExcursion('Isarauen North');
  await app.pressButton('Resume excursion');
  await captureScreen(app, 'finds-resume');
  await app.pressDialogButton('Resume excursion');
  await captureScreen(app, 'finds-active');
  await app.getByTestId('find').nth(1).click();
  await captureScreen(app, 'find-saved');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await captureScreen(app, 'excursions-filled');
  await app.setSimulation({ locationAccess: 'denied' });
  await openFindForm(app);
  await captureScreen(app, 'find-location-denied');
});
