import { createId } from '~/lib/ids';
import { buildAttribute, buildExcursion, buildFind, buildPhoto } from '../dev/records/builders';
import type { RecordSet } from '../dev/records/recordSet';
import {
  chooseBackupFile,
  confirmRestore,
  createBackupOnOtherPhone,
  downloadBackup,
  restoreBackupFile,
} from './pages/backup';
import { chooseChannel, exportToComputer } from './pages/export';
import { expect, test } from './support/fixtures';

/** One excursion with one find, on a phone that added its own `sex` to the built-in template. */
function buildVolunteerRecords(name: string, scientificName: string, sex: string): RecordSet {
  const excursion = buildExcursion({
    id: createId(),
    name,
    startedAt: Date.now(),
    updatedAt: Date.now(),
  });
  const attribute = buildAttribute({ label: 'Sex', key: 'sex' });
  const values = { [attribute.id]: sex };
  return {
    excursions: [excursion],
    attributes: [attribute],
    finds: [buildFind({ excursionId: excursion.id, scientificName, values })],
  };
}

test('a project lead merges the backups of two volunteers', async ({ app }) => {
  test.slow(true, 'It starts three browser profiles.');
  const backupFiles = [
    await createBackupOnOtherPhone(buildVolunteerRecords('North', 'Lanius collurio', 'male')),
    await createBackupOnOtherPhone(buildVolunteerRecords('South', 'Parus major', 'female')),
  ];
  await app.insertRecords({ attributes: [buildAttribute({ label: 'Bird sex', key: 'sex' })] });
  await app.openMenuEntry('Backup');

  for (const backupFile of backupFiles) await restoreBackupFile(app, backupFile);

  await expect(app.getByTestId('recordingBar')).toBeHidden();
  await app.pressButton('Back');
  await app.openMenuEntry('Export');
  await app.page.getByRole('checkbox', { name: 'Select all' }).click();
  await app.pressButton('Use 2 excursions');
  const { archive } = await exportToComputer(app);
  const rows = archive.readTable('occurrence.csv');
  expect(rows.map(({ scientificName, sex }) => [scientificName, sex]).sort()).toEqual([
    ['Lanius collurio', 'male'],
    ['Parus major', 'female'],
  ]);
});

test('previews the counts, and brings back deleted finds', async ({ app }) => {
  const finds = [buildFind({ count: 1 }), buildFind({ count: 2 }), buildFind({ count: 3 })];
  await app.insertRecords({ excursions: [buildExcursion()], finds });
  await app.openMenuEntry('Backup');
  const backupFile = await downloadBackup(app);
  await app.page.evaluate(() =>
    window.previewControls.executeScript('DELETE FROM finds WHERE count > 1'),
  );

  await chooseBackupFile(app, backupFile);

  await expect(app.getByTestId('restore-finds').locator('> *')).toHaveText(['Finds', '3', '2 new']);
  await expect(app.getByTestId('restore-excursions')).toContainText('already here');
  await confirmRestore(app);
  expect((await app.readRecords()).finds).toEqual(finds);
});

test('remembers the date of a backup only once it is delivered', async ({ app }) => {
  await app.page.clock.setFixedTime('2027-05-15T18:30:00+02:00');
  await app.openMenuEntry('Backup');
  await chooseChannel(app, 'Local network');
  await app.pressButton('Back up everything');
  await app.pressDialogButton('Stop');
  await app.pressDialogButton('Close');
  await expect(app.getByTestId('lastBackup')).toHaveText('None yet');

  await chooseChannel(app, 'Computer');
  const { name } = await downloadBackup(app);
  await app.start();
  await app.openMenuEntry('Backup');

  expect(name).toBe('Fundort-backup-2027-05-15-1830.zip');
  await expect(app.getByTestId('lastBackup')).toHaveText('15 May 2027, 18:30');
});

test('explains a truncated backup and a lack of space, and changes nothing', async ({ app }) => {
  const backupFile = await createBackupOnOtherPhone({
    excursions: [buildExcursion()],
    photos: [buildPhoto()],
  });
  await app.openMenuEntry('Backup');

  await chooseBackupFile(app, { ...backupFile, buffer: backupFile.buffer.subarray(0, 5000) });
  await expect(app.getDialog()).toContainText('This backup is incomplete.');
  await app.pressDialogButton('Close');
  await app.setSimulation({ isDiskFull: true });
  await chooseBackupFile(app, backupFile);
  await expect(app.getDialog()).toContainText(/Free up at least \d+\skB/);

  expect((await app.readRecords()).excursions).toEqual([]);
  expect(await app.listFiles()).toEqual([]);
});

test('closing the preview restores nothing and removes the picked copy', async ({ app }) => {
  const backupFile = await createBackupOnOtherPhone({ excursions: [buildExcursion()] });
  await app.openMenuEntry('Backup');
  await chooseBackupFile(app, backupFile);

  await app.pressDialogButton('Close');

  await expect(app.getDialog()).toBeHidden();
  expect((await app.readRecords()).excursions).toEqual([]);
  expect(await app.listFiles()).toEqual([]);
});
