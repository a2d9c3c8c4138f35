import { generateSpeciesListText } from '../../dev/records/speciesListText';
import { commitImport, pickSpeciesList } from '../pages/databases';
import { captureDialog, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONG_NAME = 'Zielarten Vertragsnaturschutzprogramm Niederbayern und Oberpfalz 2027';
const LIST_TEXT = `Zielarten, Stand Mai 2027

Wissenschaftlicher Name;Autor;Rang;Familie;Gültiger Name;Deutscher Name;Rote Liste
Cypripedium calceolus;L.;Art;Orchidaceae;;Gelber Frauenschuh;3
Maculinea nausithous;(Bergsträsser, 1779);Art;Lycaenidae;Phengaris nausithous;Dunkler Wiesenknopf-Ameisenbläuling;V

Dactylorhiza incarnata subsp. ochroleuca;(Boll) P. F. Hunt & Summerh.;Unterart;Orchidaceae;;;2
`;

test('databases', async ({ app }) => {
  await app.openMenuEntry('Databases');
  await app.getByTestId('database').first().waitFor();
  await captureScreen(app, 'databases-bundled');
  await app.getText('Amphibians').scrollIntoViewIfNeeded();
  await captureScreen(app, 'databases-sections');

  await pickSpeciesList(app, LIST_TEXT, `${LONG_NAME}.csv`);
  await app.getByTestId('previewRecord').first().waitFor();
  await captureScreen(app, 'import-preview');
  await app.pressButton(/^Author/);
  await captureScreen(app, 'import-column-picker');
  await app.selectOption(/^Autor/);
  await app.getButton(/^Encoding/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'import-format');
  await commitImport(app);
  await captureScreen(app, 'databases-imported');
  await captureDialog(app, 'databases-delete', app.getButton(`Delete ${LONG_NAME}`));

  await app.pressButton('Back');
  await app.setSimulation({ databaseReads: 'pending' });
  await app.openMenuEntry('Databases');
  await captureScreen(app, 'databases-loading');
  await app.setSimulation({ databaseReads: 'failing' });
  await captureScreen(app, 'databases-error');
});

test('import failures and progress', async ({ app }) => {
  await app.openMenuEntry('Databases');
  await pickSpeciesList(app, 'Datum;Anzahl\n2027-05-15;3\n');
  await app.getButton('Import').waitFor();
  await captureScreen(app, 'import-no-name-column');
  await app.pressButton('Close');

  await pickSpeciesList(app, `${generateSpeciesListText(300)}"Poa annua;L.\n`);
  await app.pressButton('Import');
  await app.getButton('Back to the preview').waitFor();
  await captureScreen(app, 'import-failed');

  await pickSpeciesList(app, generateSpeciesListText(200_000));
  await app.pressButton('Import');
  await app.getText(/of 200,000 records/).waitFor();
  await captureScreen(app, 'import-running');
});
