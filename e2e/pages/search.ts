import type { PreviewApp } from '../../scripts/preview/PreviewApp';
import { createExcursion, openFindForm } from './recording';

/** Goes from a fresh install to the search screen, and returns its text field. */
export async function openSpeciesSearch(app: PreviewApp) {
  await createExcursion(app);
  await openFindForm(app);
  await app.getByTestId('species').click();
  return app.getTextbox('Search species');
}

export async function selectDatabase(app: PreviewApp, name: string) {
  await app.pressButton(/^Database: /);
  await app.selectOption(name);
}
