import { buildActiveExcursion } from '../../dev/records/builders';
import type { RecordSet } from '../../dev/records/recordSet';
import type { PreviewApp } from '../../scripts/preview/PreviewApp';

/** Creates an excursion for today, which becomes the active one, and ends on its Finds tab. */
export async function createExcursion(app: PreviewApp, name = 'Isarauen North') {
  await app.pressButton('New excursion');
  await app.getTextbox('Name').fill(name);
  await app.pressButton('Save');
  await app.getTextbox('Add a species').waitFor();
}

export async function openFindForm(app: PreviewApp) {
  await app.page.getByRole('tablist').getByRole('button', { name: 'Add find' }).click();
  await app.getByTestId('species').waitFor();
}

/** Searches from the find form, and picks the first result that contains `resultText`. */
export async function chooseSpecies(app: PreviewApp, query: string, resultText = query) {
  await app.getByTestId('species').click();
  await app.getTextbox('Search species').fill(query);
  await app.getByTestId('taxon').filter({ hasText: resultText }).first().click();
}

/** Names the find with free text, which needs no species database. */
export async function enterUnverifiedName(app: PreviewApp, name: string) {
  await app.getByTestId('species').click();
  await app.getTextbox('Search species').fill(name);
  await app.pressButton(`Keep “${name}” as typed`);
}

export async function saveFindForm(app: PreviewApp) {
  await app.pressButton('Save');
  await app.getByTestId('species').waitFor({ state: 'hidden' });
}

/** Stores an active excursion together with `records`, and ends on its Finds tab with a fix. */
export async function openActiveExcursion(app: PreviewApp, records: RecordSet = {}) {
  await app.insertRecords({ excursions: [buildActiveExcursion()], ...records });
  await app.getByTestId('recordingBar').filter({ hasText: '±' }).click();
  await app.getTextbox('Add a species').waitFor();
}
