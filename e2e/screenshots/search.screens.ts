import { buildSampleRecords } from '../../dev/records/sampleRecords';
import { openFindForm } from '../pages/recording';
import { openSpeciesSearch, selectDatabase } from '../pages/search';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const STATES = [
  { name: 'results', text: 'ran f', visibleText: 'Ranunculus fluitans' },
  { name: 'misapplied', text: 'Allium senescens', visibleText: 'misapplied name for' },
  { name: 'vernacular', text: 'specht', visibleText: 'Buntspecht' },
  { name: 'long-names', text: 'Taraxacum officinale', visibleText: 'Ruderalia' },
  { name: 'near-spellings', text: 'Belis perenis', visibleText: 'similar spellings' },
  { name: 'no-match', text: 'Small sedge, voucher 4', visibleText: 'No matching name' },
];

test('search', async ({ app }) => {
  const searchField = await openSpeciesSearch(app);
  await app.getText('Type two letters or more').waitFor();
  await captureScreen(app, 'search-empty');
  for (const { name, text, visibleText } of STATES) {
    await searchField.fill(text);
    await app.getText(visibleText).first().waitFor();
    await captureScreen(app, `search-${name}`);
  }
  await selectDatabase(app, 'Germany: vascular plants');
  await captureScreen(app, 'search-no-match-in-database');
  await app.pressButton(/^Database: /);
  await captureScreen(app, 'search-database-selector');
  await app.selectOption('All databases');
  await app.setSimulation({ databaseReads: 'pending' });
  await searchField.fill('bel per');
  await captureScreen(app, 'search-loading');
  await app.setSimulation({ databaseReads: 'failing' });
  await captureScreen(app, 'search-error');
});

test('recent names', async ({ app }) => {
  await app.insertRecords(buildSampleRecords());
  await app.openExcursion('Isarauen North');
  await openFindForm(app);
  await app.getByTestId('species').click();
  await app.getText('Recently recorded').waitFor();
  await captureScreen(app, 'search-recent');
});

test('installation', async ({ app }) => {
  let failRequest = async () => {};
  await app.page.context().route('**/*.db', (route) => {
    failRequest = () => route.abort();
  });
  await app.page.evaluate(() => localStorage.clear());
  await app.start();
  await app.getText('Installing the species databases').waitFor();
  await captureScreen(app, 'search-installing');
  await failRequest();
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'search-install-failed');
});
