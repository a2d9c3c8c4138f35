import { buildExcursion, buildFind, buildPhoto } from '../../dev/records/builders';
import { buildSampleRecords } from '../../dev/records/sampleRecords';
import {
  chooseChannel,
  chooseFormats,
  getExportButton,
  openAddressOnComputer,
  openExport,
} from '../pages/export';
import { captureDialog, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONG_NAME = 'Naturschutzgebiet Isarauen zwischen Hangenham und Moosburg, Teilfläche Nordost';

test('export', async ({ app }) => {
  await app.setSimulation({ databaseReads: 'pending' });
  await app.openMenuEntry('Export');
  await captureScreen(app, 'export-loading');
  await app.setSimulation({ databaseReads: 'failing' });
  await captureScreen(app, 'export-error');
  await app.setSimulation({ databaseReads: 'working' });
  await app.pressButton('Try again');
  await captureScreen(app, 'export-empty');

  await app.insertRecords(buildSampleRecords());
  await openExport(app);
  await captureScreen(app, 'export-filled');
  await app.pressButton(/^Choose excursions/);
  await captureScreen(app, 'export-picker');
  await app.pressDialogButton('Close');

  await app.setSimulation({ isDiskFull: true });
  await getExportButton(app).click();
  await captureScreen(app, 'export-disk-full');
  await app.setSimulation({ isDiskFull: false, databaseReads: 'pending' });
  await app.pressDialogButton('Try again');
  await captureScreen(app, 'export-progress');
  await app.setSimulation({ databaseReads: 'working' });
  await app.getButton('Done').waitFor();
  await captureScreen(app, 'export-saved');
  await app.pressDialogButton('Done');
  await chooseFormats(app, []);
  await captureScreen(app, 'export-no-format');
});

test('local network', async ({ app }) => {
  // Enough photos for the download to outlast its screenshots.
  const photos = Array.from({ length: 150 }, () => buildPhoto());
  await app.insertRecords({ excursions: [buildExcursion()], finds: [buildFind()], photos });
  await openExport(app);
  await chooseChannel(app, 'Local network');
  await app.setSimulation({ isWifiConnected: false });
  await captureDialog(app, 'transfer-no-wifi', getExportButton(app));
  await app.setSimulation({ isWifiConnected: true });
  await getExportButton(app).click();
  await app.getText('on your computer').waitFor();
  await captureScreen(app, 'transfer-waiting');
  await openAddressOnComputer(app);
  await captureScreen(app, 'transfer-request');
  await app.pressButton('Allow');
  await captureScreen(app, 'transfer-downloading');
  await app.getText('Download complete').waitFor({ timeout: 120_000 });
  await captureScreen(app, 'transfer-complete');
  await app.setSimulation({ isWifiConnected: false });
  await captureScreen(app, 'transfer-stopped');
});

test('large export with a long name and a missing photo', async ({ app }) => {
  await app.insertRecords({
    excursions: [buildExcursion({ name: LONG_NAME })],
    finds: [buildFind()],
    photos: [buildPhoto()],
  });
  await app.page.evaluate(() =>
    window.previewControls.executeScript(
      "UPDATE photos SET byteCount = 30000000, fileUri = 'photos/missing.jpg'",
    ),
  );
  await openExport(app, LONG_NAME);
  await app.setSimulation({ exportDirectory: 'picked', hasMailAccount: false });
  await captureDialog(app, 'export-pick-directory', getExportButton(app));
  await getExportButton(app).click();
  await app.pressDialogButton('Choose folder');
  await app.getButton('Done').waitFor();
  await captureScreen(app, 'export-saved-missing-photo');
  await app.pressDialogButton('Done');
  await app.getButton('Folder: Documents').scrollIntoViewIfNeeded();
  await captureScreen(app, 'export-long-name');

  await chooseChannel(app, 'E-mail');
  await captureDialog(app, 'export-large-mail', getExportButton(app));
  await app.page.getByRole('switch', { name: 'Include photos' }).click();
  await captureDialog(app, 'export-no-mail', getExportButton(app));
});
