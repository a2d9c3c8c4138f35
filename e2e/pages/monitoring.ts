import type { PreviewApp } from '../../scripts/preview/PreviewApp';

export async function openSite(app: PreviewApp, name: string) {
  await app.openTab('Sites');
  await app.getByTestId('site').filter({ hasText: name }).click();
  await app.getButton('Edit site').waitFor();
}

export async function openSeries(app: PreviewApp, name: string) {
  await app.getByTestId('series').filter({ hasText: name }).click();
  await app.getButton('Edit series').waitFor();
}

/** Opens the form for a new series and fills its text fields, without saving. */
export async function fillSeriesForm(app: PreviewApp, name: string) {
  await app.pressButton('New series');
  await app.getTextbox('Name').fill(name);
  await app.getTextbox('Parameter').fill('Water level');
  await app.getTextbox('Unit').fill('cm');
}

/** Adds a value from the series screen. `wallClock` is `YYYY-MM-DDTHH:mm`. */
export async function addValue(app: PreviewApp, valueText: string, wallClock?: string) {
  await app.pressButton('Add value');
  await app.getTextbox('Value').pressSequentially(valueText);
  if (wallClock) {
    await app.pressButton(/^Time:/);
    await app.getDialog().locator('input').fill(wallClock);
    await app.pressDialogButton('Done');
  }
  await app.pressButton('Save');
  await app.getButton('Edit series').waitFor();
}
