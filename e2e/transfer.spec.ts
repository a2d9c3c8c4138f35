import { readFile } from 'node:fs/promises';
import { startLoopbackServer } from '../dev/node/loopbackServer';
import { buildSampleRecords } from '../dev/records/sampleRecords';
import { exportSampleRecords } from '../scripts/exportSample';
import { type PreviewApp, withPreviewApp } from '../scripts/preview/PreviewApp';
import { downloadBackup, restoreBackupFile } from './pages/backup';
import {
  chooseChannel,
  chooseFormats,
  exportToComputer,
  getExportButton,
  openAddressOnComputer,
  openExport,
  receiveArchive,
} from './pages/export';
import { expect, test } from './support/fixtures';

async function openSampleExport(app: PreviewApp) {
  await app.insertRecords(buildSampleRecords());
  await openExport(app);
}

async function listZipFiles(app: PreviewApp) {
  return (await app.listFiles()).filter((uri) => uri.endsWith('.zip'));
}

test('acceptance check 9: a browser downloads the zip from the server', async ({
  app,
}, testInfo) => {
  const zipPath = testInfo.outputPath('sample.zip');
  await exportSampleRecords(zipPath, 'standard');
  const server = await startLoopbackServer(zipPath, 'allow');
  try {
    const page = await app.page.context().newPage();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.evaluate((url) => location.assign(url), server.url),
    ]);

    expect(download.suggestedFilename()).toBe('sample.zip');
    expect((await readFile(await download.path())).equals(await readFile(zipPath))).toBe(true);
  } finally {
    server.stop();
  }
});

test('the local network serves only an allowed computer, and only until it is closed', async ({
  app,
}) => {
  const computerStatus = app.page.getByTestId('computer-status');
  await openSampleExport(app);
  await chooseChannel(app, 'Local network');
  await getExportButton(app).click();
  await expect(app.getText('Open http://192.0.2.10:8080 on your computer')).toBeVisible();

  await openAddressOnComputer(app);
  await expect(app.getByTestId('client')).toContainText('Computer 192.0.2.23');
  await app.pressButton('Deny');
  await expect(computerStatus).toHaveText('HTTP/1.1 403 Forbidden');

  await app.pressButton('Stop');
  await app.pressButton('Start again');
  await openAddressOnComputer(app);
  const { archive } = await receiveArchive(app, () => app.pressButton('Allow'));
  expect(archive.readTable('finds.csv')).toHaveLength(13);
  await expect(app.getByTestId('client')).toContainText('Download complete');

  await app.pressDialogButton('Close');
  await expect.poll(() => listZipFiles(app)).toEqual([]);
  await openAddressOnComputer(app);
  await expect(computerStatus).toContainText('ECONNREFUSED');
});

test('the local network needs Wi-Fi to start and to keep running', async ({ app }) => {
  await openSampleExport(app);
  await app.setSimulation({ isWifiConnected: false });
  await chooseChannel(app, 'Local network');
  await getExportButton(app).click();
  await expect(app.getText('Connect to Wi-Fi to use browser transfer')).toBeVisible();

  await app.setSimulation({ isWifiConnected: true });
  await app.pressDialogButton('Try again');
  await expect(app.getText('on your computer')).toBeVisible();

  await app.setSimulation({ isWifiConnected: false });
  await expect(app.getText('the Wi-Fi connection was lost')).toBeVisible();
});

test('without a mail account, the share sheet takes the zip', async ({ app }) => {
  await openSampleExport(app);
  await app.setSimulation({ hasMailAccount: false });
  await chooseChannel(app, 'E-mail');
  await getExportButton(app).click();
  await expect(app.getText('Mail not available')).toBeVisible();

  const { archive } = await receiveArchive(app, () => app.pressDialogButton('Share the zip'));

  expect(archive.readWaypoints()).toHaveLength(12);
});

test('a 30 MB e-mail offers the other channels and claims no delivery', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await app.page.evaluate(() =>
    window.previewControls.executeScript('UPDATE photos SET byteCount = 7500000'),
  );
  await openExport(app);
  await chooseChannel(app, 'E-mail');
  await app.pressButton('Export · about 30 MB');
  await expect(app.getButton('Use the local network')).toBeVisible();
  await expect(app.getButton('Save for a computer')).toBeVisible();

  await receiveArchive(app, () => app.pressDialogButton('E-mail it anyway'));

  await expect(app.getByTestId('toast')).toContainText(
    'Passed to your mail app. Check there that it goes out.',
  );
});

test('the Computer channel asks for a directory once and never overwrites', async ({ app }) => {
  await openSampleExport(app);
  await app.setSimulation({ exportDirectory: 'cancelled' });
  await getExportButton(app).click();
  await app.pressDialogButton('Choose folder');
  await expect(app.getDialog()).toBeHidden();

  await app.setSimulation({ exportDirectory: 'picked' });
  await getExportButton(app).click();
  const first = await receiveArchive(app, () => app.pressDialogButton('Choose folder'));
  await expect(app.getDialog()).toContainText('The zip is in the folder “Documents”.');
  await app.pressDialogButton('Done');
  const second = await exportToComputer(app);

  expect(first.fileName).toBe('Isarauen-North_2026-05-16.zip');
  expect(second.fileName).toBe('Isarauen-North_2026-05-16_2.zip');
});

test('a full disk is named, leaves no file, and a retry works', async ({ app }) => {
  await openSampleExport(app);
  await app.setSimulation({ isDiskFull: true });
  await getExportButton(app).click();
  await expect(app.getDialog()).toContainText('The phone’s storage is full.');
  expect(await listZipFiles(app)).toEqual([]);

  await app.setSimulation({ isDiskFull: false });
  const { archive } = await receiveArchive(app, () => app.pressDialogButton('Try again'));

  expect(archive.readTable('photos.csv')).toHaveLength(4);
});

test('a cancelled export and a double tap produce no extra zip', async ({ app }) => {
  await openSampleExport(app);
  await app.setSimulation({ databaseReads: 'pending' });
  await getExportButton(app).click();
  await app.pressDialogButton('Cancel');
  await app.setSimulation({ databaseReads: 'working' });

  await getExportButton(app).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.pressDialogButton('Done');

  expect(await listZipFiles(app)).toEqual([expect.stringContaining('/Documents/')]);
});

test('several excursions export in one zip with the remembered choices', async ({ app }) => {
  await openSampleExport(app);
  await chooseFormats(app, ['CSV']);
  await app.page.getByRole('switch', { name: 'For German Excel' }).click();
  await app.page.getByRole('switch', { name: 'Include photos' }).click();
  await app.start();

  await app.openMenuEntry('Export');
  await app.getTextbox('Excursion, site or year').fill('heide');
  await app.page.getByRole('checkbox', { name: 'Select all' }).click();
  await app.pressButton('Use 2 excursions');
  const { archive } = await exportToComputer(app);

  expect(archive.listEntryNames()).toEqual([
    'finds.csv',
    'excursions.csv',
    'measurements.csv',
    'attributes.csv',
  ]);
  expect(archive.readTable('excursions.csv', ';')).toMatchObject([
    { excursionDate: '2025-05-11', siteLatitude: '48,2903', findCount: '4' },
    { excursionDate: '2026-05-10', siteLatitude: '48,2903', findCount: '5' },
  ]);
});

test('a backup restores into a fresh profile', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await app.openMenuEntry('Backup');
  const backupFile = await downloadBackup(app);

  await withPreviewApp(async (freshApp) => {
    await freshApp.openMenuEntry('Backup');
    await restoreBackupFile(freshApp, backupFile);

    const sourceRecords = await app.readRecords();
    expect(await freshApp.readRecords()).toEqual(sourceRecords);
    expect(await freshApp.listFiles()).toHaveLength(sourceRecords.photos.length);
  });
});
