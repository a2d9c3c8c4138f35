import { buildExcursion, buildFind } from '../dev/records/builders';
import { chooseFormats, exportToComputer } from './pages/export';
import { chooseSpecies, createExcursion, openFindForm, saveFindForm } from './pages/recording';
import { expect, test } from './support/fixtures';

test.describe('on the first start', () => {
  test.use({ isFirstStart: true });

  test('acceptance check 1: a fresh install has no excursions and 15 databases', async ({
    app,
  }) => {
    await expect(app.getText('No excursions yet')).toBeVisible();

    await app.openMenuEntry('Databases');

    await expect(app.getByTestId('database')).toHaveCount(15);
    await expect(app.getByTestId('database').first()).toContainText('1,820,711');
  });
});

test('acceptance check 2: a new find gets its position automatically', async ({ app }) => {
  await createExcursion(app);

  await openFindForm(app);

  await expect(app.getByTestId('position')).toContainText('Fixed');
  await expect(app.getByTestId('position')).toContainText('48.24731° N, 11.67102° E');
});

test('acceptance check 3: a find without a position needs a confirmation', async ({ app }) => {
  await app.setSimulation({ locationAccess: 'denied' });
  await createExcursion(app);
  await openFindForm(app);
  await chooseSpecies(app, 'bel per', 'Bellis perennis');

  await app.pressButton('Save');
  await app.pressDialogButton('Save with no position');
  await app.getByTestId('find').waitFor();

  expect((await app.readRecords()).finds).toMatchObject([{ positionSource: 'none', lat: null }]);
});

test('acceptance check 4: a synonym stores the accepted and the entered name', async ({ app }) => {
  await createExcursion(app);
  await openFindForm(app);

  await chooseSpecies(app, 'Parus caeruleus');
  await saveFindForm(app);

  await expect(app.getByTestId('find')).toContainText(
    /Cyanistes caeruleus.*entered as Parus caeruleus/,
  );
  expect((await app.readRecords()).finds).toMatchObject([
    {
      scientificName: 'Cyanistes caeruleus',
      enteredName: 'Parus caeruleus',
      nameStatus: 'synonym',
    },
  ]);
});

test('a find survives a restart and is exported', async ({ app }) => {
  await createExcursion(app);
  await openFindForm(app);
  await chooseSpecies(app, 'bel per', 'Bellis perennis');
  await saveFindForm(app);

  await app.start();
  await app.openExcursion('Isarauen North');
  await app.pressButton('Export');
  const { archive } = await exportToComputer(app);

  expect(archive.readTable('finds.csv')).toMatchObject([
    { scientificName: 'Bellis perennis', decimalLatitude: '48.24731' },
  ]);
});

test('acceptance check 8: a find without a position is in Darwin Core but not in GPX', async ({
  app,
}) => {
  await app.insertRecords({
    excursions: [buildExcursion()],
    finds: [buildFind(), buildFind(), buildFind({ lat: null, lon: null })],
  });
  await app.openExcursion('Isarauen North');
  await app.pressButton('Export');

  await chooseFormats(app, ['Simple Darwin Core', 'GPX']);
  await expect(app.getText('1 find without a position is left out of GPX.')).toBeVisible();
  const { archive } = await exportToComputer(app);

  expect(archive.readTable('occurrence.csv')).toHaveLength(3);
  expect(archive.readWaypoints()).toHaveLength(2);
});
