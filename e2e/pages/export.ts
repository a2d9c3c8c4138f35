import { readFile } from 'node:fs/promises';
import { ExportArchive } from '../../dev/testing/ExportArchive';
import type { PreviewApp } from '../../scripts/preview/PreviewApp';

const FORMAT_LABELS = ['CSV', 'Simple Darwin Core', 'KML', 'GPX'] as const;

export async function openExport(app: PreviewApp, excursionName = 'Isarauen North') {
  await app.openExcursion(excursionName);
  await app.pressButton('Export');
  await getExportButton(app).waitFor();
}

/** Checks exactly `labels` on the Export screen. */
export async function chooseFormats(app: PreviewApp, labels: (typeof FORMAT_LABELS)[number][]) {
  for (const label of FORMAT_LABELS)
    await app.page.getByRole('checkbox', { name: label }).setChecked(labels.includes(label));
}

export function chooseChannel(app: PreviewApp, label: 'E-mail' | 'Local network' | 'Computer') {
  return app.page.getByRole('radio', { name: label }).click();
}

export function getExportButton(app: PreviewApp) {
  return app.getButton(/^Export · about/);
}

/** Returns the zip that leaves the app after `trigger`. */
export async function receiveArchive(app: PreviewApp, trigger: () => Promise<unknown>) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), trigger()]);
  const archive = new ExportArchive(await readFile(await download.path()));
  return { fileName: download.suggestedFilename(), archive };
}

/** Exports from the Export screen through the Computer channel, and stays on that screen. */
export async function exportToComputer(app: PreviewApp) {
  await chooseChannel(app, 'Computer');
  const result = await receiveArchive(app, () => getExportButton(app).click());
  await app.pressDialogButton('Done');
  return result;
}

/** Makes the control panel's computer request the zip. The panel is hidden at phone width. */
export function openAddressOnComputer(app: PreviewApp) {
  return app.page.getByText('Open the phone’s address').dispatchEvent('click');
}
