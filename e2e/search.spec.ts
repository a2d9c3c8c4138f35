import { createExcursion } from './pages/recording';
import { openSpeciesSearch, selectDatabase } from './pages/search';
import { expect, test } from './support/fixtures';

const FIRST_RESULTS = {
  belper: 'Bellis perennis',
  'Mentha x piperita': 'Mentha piperita',
  Xanthium: 'Xanthium L.',
  aesche: 'Äsche',
  Isoëtes: 'Isoetes L.',
  'par cae': 'synonym of Cyanistes caeruleus',
  rotbuche: 'Fagus sylvatica',
  'Pulsatilla vulgaris': /^Pulsatilla vulgaris(?!.*synonym)/,
};

const INCLUDED_RESULTS = { weiss: 'Weißstorch', fuchs: 'Kleiner Fuchs', specht: 'Buntspecht' };

test('finds names among all bundled databases', async ({ app }) => {
  const searchField = await openSpeciesSearch(app);
  await app.getText('Type two letters or more').waitFor();
  const rows = app.getByTestId('taxon');

  for (const [text, expectedText] of Object.entries(FIRST_RESULTS)) {
    await searchField.fill(text);
    await expect(rows.first()).toContainText(expectedText);
  }
  for (const [text, expectedText] of Object.entries(INCLUDED_RESULTS)) {
    await searchField.fill(text);
    await expect(rows).toContainText([expectedText]);
  }
});

test('lists a misapplied name below the accepted species', async ({ app }) => {
  const searchField = await openSpeciesSearch(app);

  await searchField.pressSequentially('Allium senescens');

  await app.getText('misapplied name for Allium lusitanicum').waitFor();
  await expect(app.getByTestId('taxon').nth(0)).toContainText('Allium senescens L.');
  await expect(app.getByTestId('taxon').nth(1)).toContainText('Allium senescens auct.');
});

test('marks near spellings and still offers the text as typed', async ({ app }) => {
  const searchField = await openSpeciesSearch(app);

  await searchField.fill('Belis perenis');

  await app.getText('No match · similar spellings').waitFor();
  await expect(app.getByTestId('taxon').first()).toContainText('Bellis perennis');
  await expect(app.getButton('Keep “Belis perenis” as typed')).toBeVisible();
});

test('a double tap on a homonym records one find with its kingdom', async ({ app }) => {
  await createExcursion(app);
  await app.getTextbox('Add a species').fill('Oenanthe');

  await app.getByTestId('taxon').filter({ hasText: 'Genus · Muscicapidae · Animals' }).dblclick();

  await expect
    .poll(async () => (await app.readRecords()).finds)
    .toMatchObject([{ scientificName: 'Oenanthe', kingdom: 'Animalia', organismGroup: 'birds' }]);
});

test('ranks a recorded species first', async ({ app }) => {
  await createExcursion(app);
  await app.getTextbox('Add a species').fill('Carex vulpina');
  await app.getByTestId('taxon').first().click();
  await app.getByTestId('find').waitFor();

  await app.getTextbox('Add a species').fill('ca');

  await expect(app.getByTestId('taxon').first()).toContainText('Carex vulpina');
});

test('remembers the selected database after a restart', async ({ app }) => {
  await createExcursion(app, 'Heath');
  await app.getTextbox('Add a species').fill('oe');
  await selectDatabase(app, 'Birds');

  await app.start();
  await app.openExcursion('Heath');
  await app.getTextbox('Add a species').fill('Oenanthe');

  await expect(app.getByTestId('taxon').first()).toContainText('Muscicapidae');
  await expect(app.getText('Apiaceae')).toHaveCount(0);
});

test('shows no earlier "no match" while the next search runs', async ({ app }) => {
  const searchField = await openSpeciesSearch(app);
  await searchField.fill('qqqq');
  await app.getText('No matching name').waitFor();

  await app.setSimulation({ databaseReads: 'pending' });
  await searchField.fill('belper');

  await expect(app.getText('No matching name')).toBeHidden();
});

test.describe('first start', () => {
  test.use({ isFirstStart: true });

  test('repeats an installation that a restart interrupted', async ({ app }) => {
    await app.getText('Installing the species databases').waitFor();

    await app.start();
    await (await openSpeciesSearch(app)).fill('Zygaena filipendulae');

    await app.getByTestId('taxon').first().waitFor();
    await expect(app.getByTestId('taxon').first()).toContainText('Zygaenidae');
  });
});
