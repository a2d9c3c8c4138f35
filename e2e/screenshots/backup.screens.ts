import { buildSampleRecords } from '../../dev/records/sampleRecords';
import { chooseBackupFile, downloadBackup } from '../pages/backup';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONG_FILE_NAME =
  'Fundort-backup-2027-05-15-1830 Brutvogelkartierung Isarauen Nord, Kartiergruppe Müller-Lüdenscheidt (2).zip';

test('backup', async ({ app }) => {
  await app.openMenuEntry('Backup');
  await app.getByTestId('lastBackup').waitFor();
  await captureScreen(app, 'backup-empty');

  await app.insertRecords(buildSampleRecords());
  await app.openTab('Menu');
  await app.setSimulation({ databaseReads: 'pending' });
  await app.openMenuEntry('Backup');
  await captureScreen(app, 'backup-loading');
  await app.setSimulation({ databaseReads: 'failing' });
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'backup-error');
  await app.setSimulation({ databaseReads: 'working' });
  await app.pressButton('Try again');

  await app.page.evaluate(() =>
    window.previewControls.executeScript(
      "UPDATE photos SET fileUri = 'missing.jpg' WHERE rowid = 1",
    ),
  );
  const backupFile = await downloadBackup(app);
  await captureScreen(app, 'backup-filled');

  await chooseBackupFile(app, { name: 'finds.csv', buffer: Buffer.from('findId,excursionId') });
  await app.getText('Not restored').waitFor();
  await captureScreen(app, 'restore-refused');
  await app.pressDialogButton('Close');

  await chooseBackupFile(app, {
    ...backupFile,
    buffer: Buffer.from(backupFile.buffer).fill(0, 100, 110),
  });
  await app.getText('Not restored').waitFor();
  await captureScreen(app, 'restore-damaged');
  await app.pressDialogButton('Close');

  await app.setSimulation({ isDiskFull: true });
  await chooseBackupFile(app, backupFile);
  await app.getText('Not restored').waitFor();
  await captureScreen(app, 'restore-no-space');
  await app.pressDialogButton('Close');
  await app.setSimulation({ isDiskFull: false });

  await app.page.evaluate(() =>
    window.previewControls.executeScript(`
      DELETE FROM excursions WHERE name = 'Isarauen North';
      UPDATE finds SET updatedAt = 0 WHERE rowid % 4 = 0`),
  );
  await chooseBackupFile(app, { ...backupFile, name: LONG_FILE_NAME });
  await app.getText('Restore this backup?').waitFor();
  await captureScreen(app, 'restore-preview');

  await app.setSimulation({ databaseReads: 'pending' });
  await app.pressDialogButton('Restore');
  await captureScreen(app, 'restore-progress');
});
