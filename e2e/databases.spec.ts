import { generateSpeciesListText } from '../dev/records/speciesListText';
import { commitImport, pickSpeciesList } from './pages/databases';
import { chooseSpecies, createExcursion, openFindForm, saveFindForm } from './pages/recording';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openMenuEntry('Databases'));

test('lists the 15 bundled databases, which cannot be deleted', async ({ app }) => {
  const rows = app.getByTestId('database');

  await expect(rows.filter({ hasText: /[1-9][\d,]* records.*Version \S/ })).toHaveCount(15);
  await expect(rows.getByRole('button')).toHaveCount(0);
});

test('acceptance check 7: imports 2 records and skips the empty row', async ({ app }) => {
  await pickSpeciesList(app, 'scientificName,author\nBellis perennis,L.\n,\nPoa annua,L.\n');
  await commitImport(app);

  await expect(app.getText('2 records imported · 1 row skipped')).toBeVisible();
  await expect(app.getByTestId('database').first()).toContainText(/Project list.*2 records/);
});

test('a find keeps its imported name after the database is deleted', async ({ app }) => {
  await pickSpeciesList(app, 'Art;Autor;Deutscher Name\nRubus isarensis;Müll.;Isar-Brombeere\n');
  await commitImport(app);
  await app.start();
  await createExcursion(app);
  await openFindForm(app);
  await chooseSpecies(app, 'rub isar', 'Rubus isarensis');
  await saveFindForm(app);

  await app.pressButton('Back');
  await app.openMenuEntry('Databases');
  await app.pressButton('Delete Project list');
  await app.pressDialogButton('Delete database');

  await expect(app.getByTestId('database')).toHaveCount(15);
  expect((await app.readRecords()).finds).toMatchObject([
    {
      scientificName: 'Rubus isarensis',
      nameStatus: 'verified',
      author: 'Müll.',
      vernacularDe: 'Isar-Brombeere',
    },
  ]);
});

test('the user corrects the header row, the mapping and the name', async ({ app }) => {
  await pickSpeciesList(app, 'Genera\nA;B\nBellis;Daisy\nPoa;Meadow-grass\n');
  await expect(app.getText('No column with scientific names was found')).toBeVisible();

  await app.pressButton(/^Header row/);
  await app.selectOption(/^Row 2/);
  await app.pressButton(/^Scientific name/);
  await app.selectOption(/Bellis/);
  await app.getTextbox('Database name').fill('Lawn genera');
  await expect(app.getByTestId('previewRecord')).toHaveText(['Bellis', 'Poa']);
  await commitImport(app);

  await expect(app.getByTestId('database').first()).toContainText(/Lawn genera.*2 records/);
});

test('a wrong encoding is reported with its row', async ({ app }) => {
  await pickSpeciesList(app, Buffer.from('Art;Autor\r\nRubus bertramii;Müll.\r\n', 'latin1'));
  await expect(app.getByTestId('previewRecord')).toHaveText('Rubus bertramii Müll.');

  await app.pressButton(/^Encoding/);
  await app.selectOption(/^UTF-8/);

  await expect(app.getText('Row 2 has a character that cannot be read')).toBeVisible();
});

test('the import continues on other screens and announces its end', async ({ app }) => {
  await pickSpeciesList(app, generateSpeciesListText(40_000));
  await app.pressButton('Import');
  await app.pressButton('Back');
  await app.openTab('Excursions');

  await app.getByTestId('toast').waitFor();

  await expect(app.getByTestId('toast')).toContainText('40,000 records imported');
});

test.describe('an import that has written some rows', () => {
  test.beforeEach(async ({ app }) => {
    await pickSpeciesList(app, generateSpeciesListText(100_000));
    await app.pressButton('Import');
    await app.getText(/^\d\d,\d{3} of 100,000 records/).waitFor();
  });

  test('leaves no database after Cancel', async ({ app }) => {
    await app.pressButton('Cancel');

    await expect(app.getByTestId('importJob')).toBeHidden();
    await expect(app.getByTestId('database')).toHaveCount(15);
  });

  test('leaves no database after a termination', async ({ app }) => {
    await app.start();
    await app.openMenuEntry('Databases');

    await expect(app.getByTestId('database')).toHaveCount(15);
  });
});
