import { readFile } from 'node:fs/promises';
import type { RecordSet } from '../../dev/records/recordSet';
import { type PreviewApp, withPreviewApp } from '../../scripts/preview/PreviewApp';

export interface BackupFile {
  name: string;
  buffer: Buffer;
}

/** Backs up through the Computer channel, from the Backup screen. */
export async function downloadBackup(app: PreviewApp): Promise<BackupFile> {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton('Back up everything');
  const download = await downloadEvent;
  await app.pressDialogButton('Done');
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Returns the backup of a separate install that holds `records`. */
export function createBackupOnOtherPhone(records: RecordSet): Promise<BackupFile> {
  return withPreviewApp(async (app) => {
    await app.insertRecords(records);
    await app.openMenuEntry('Backup');
    return downloadBackup(app);
  });
}

/** Picks `file` on the Backup screen, which then shows its preview or refuses it. */
export function chooseBackupFile(app: PreviewApp, file: BackupFile) {
  return app.pickFile(/^Restore a backup/, { ...file, mimeType: 'application/zip' });
}

export async function confirmRestore(app: PreviewApp) {
  await app.pressDialogButton('Restore');
  await app.getText('Backup restored').waitFor();
  await app.getDialog().waitFor({ state: 'hidden' });
}

export async function restoreBackupFile(app: PreviewApp, file: BackupFile) {
  await chooseBackupFile(app, file);
  await confirmRestore(app);
}
